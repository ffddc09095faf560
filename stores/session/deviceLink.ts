import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDeviceClient, type DeviceClient } from '@/api/deviceClient';
import { DeviceRefusedError, hasReplyCode, RequestCancelledError } from '@/api/errors';
import { createHttpTransport, type DeviceRequest } from '@/api/httpTransport';
import type { Device } from '@/domain/device';
import type { Services } from '@/services/services';

const MAX_FAILURE_COUNT = 3;
/** Added to the restart duration that a device announces. */
const RESTART_GRACE_MS = 30_000;

type LinkPhase = 'connected' | 'reconnecting' | 'restarting';
export type LossReason = 'unreachable' | 'passwordRequired' | 'wrongDevice';

interface LinkState {
  phase: LinkPhase;
  token: string | null;
}

export interface DeviceLink {
  /** For requests that the operator starts: every failure counts toward session loss. */
  client: DeviceClient;
  /** For polls, refreshes and transfers: overlapping failures count once. */
  backgroundClient: DeviceClient;
  link: StoreApi<LinkState>;
  /** Suspends failure counting until the device is back, or until `durationSec` and a grace period have passed. */
  expectRestart: (durationSec: number) => void;
}

interface DeviceLinkOptions {
  services: Pick<Services, 'http' | 'lifecycle'>;
  device: Device;
  token: string;
  /** Sent again only after a restart that this phone requested. */
  password: string | undefined;
  signal: AbortSignal;
  onLost: (reason: LossReason) => void;
}

/** Authenticated access to one device: renews the token after a restart and detects a lost connection. */
export function createDeviceLink({ services, device, token, password, signal, onLost }: DeviceLinkOptions): DeviceLink {
  const link = createStore<LinkState>(() => ({ phase: 'connected', token }));
  const send = createHttpTransport({
    http: services.http,
    address: device,
    getToken: () => link.getState().token,
    signal,
  });
  const signInClient = createDeviceClient(send);

  let failureCount = 0;
  let backgroundFailureEpoch = 0;
  let lifecycleEpoch = 0;
  let restartDeadlineMs = 0;
  let pendingSignIn: Promise<void> | null = null;

  const unsubscribeLifecycle = services.lifecycle.subscribe(() => (lifecycleEpoch += 1));
  signal.addEventListener('abort', () => {
    unsubscribeLifecycle();
    link.setState({ token: null });
  });

  const isRestarting = (): boolean => Date.now() < restartDeadlineMs;

  function abandonLink(reason: LossReason): never {
    onLost(reason);
    throw new RequestCancelledError(`session with device ${device.id} ended: ${reason}`);
  }

  async function signInAgain(): Promise<void> {
    link.setState({ token: null });
    const { id, needsPassword } = await signInClient.getDeviceInfo();
    if (id !== device.id) abandonLink('wrongDevice');
    if (needsPassword && link.getState().phase !== 'restarting') abandonLink('passwordRequired');
    const session = await signInClient
      .createSession(id, needsPassword ? password : undefined)
      .catch((error: unknown) => {
        if (error instanceof DeviceRefusedError) abandonLink('passwordRequired');
        throw error;
      });
    restartDeadlineMs = 0;
    link.setState({ token: session.token });
  }

  async function sendWithValidToken<Data>(request: DeviceRequest<Data>): Promise<Data> {
    const sentToken = link.getState().token;
    if (sentToken !== null) {
      try {
        return await send(request);
      } catch (error) {
        if (!hasReplyCode(error, 'invalidToken')) throw error;
      }
    }
    // A concurrent request may have renewed the token already.
    if ([sentToken, null].includes(link.getState().token)) {
      pendingSignIn ??= signInAgain().finally(() => (pendingSignIn = null));
      await pendingSignIn;
    }
    return send(request);
  }

  function recordReply(): void {
    failureCount = 0;
    if (!isRestarting() && link.getState().phase !== 'connected') link.setState({ phase: 'connected' });
  }

  function recordFailure(): void {
    if (isRestarting()) return;
    failureCount += 1;
    link.setState({ phase: 'reconnecting' });
    if (failureCount === MAX_FAILURE_COUNT) onLost('unreachable');
  }

  async function sendMonitored<Data>(request: DeviceRequest<Data>, isBackground: boolean): Promise<Data> {
    const start = { backgroundFailureEpoch, lifecycleEpoch };
    try {
      const data = await sendWithValidToken(request);
      recordReply();
      return data;
    } catch (error) {
      if (error instanceof RequestCancelledError) throw error;
      if (error instanceof DeviceRefusedError) {
        recordReply();
      } else if (start.lifecycleEpoch !== lifecycleEpoch || !services.lifecycle.isForeground()) {
        throw new RequestCancelledError(`${request.method} ${request.path} was cut by a move to the background`);
      } else if (!isBackground) {
        recordFailure();
      } else if (start.backgroundFailureEpoch === backgroundFailureEpoch) {
        backgroundFailureEpoch += 1;
        recordFailure();
      }
      throw error;
    }
  }

  return {
    link,
    client: createDeviceClient((request) => sendMonitored(request, false)),
    backgroundClient: createDeviceClient((request) => sendMonitored(request, true)),
    expectRestart: (durationSec) => {
      restartDeadlineMs = Date.now() + durationSec * 1000 + RESTART_GRACE_MS;
      link.setState({ phase: 'restarting' });
    },
  };
}
