import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasReplyCode } from '@/api/errors';
import type { Device } from '@/domain/device';
import type { HttpService } from '@/services/http';
import type { SessionStore } from '../session/sessionStore';
import type { DiscoveryStore } from './discoveryStore';
import { findOnlineDevice, locateDevice, toDeviceTarget, type DeviceTarget } from './locateDevice';

export interface SignInRequest {
  target: DeviceTarget;
  /** What messages call the device before it has answered. */
  name: string;
  /** `row` is a tap in the list; `restart` and `addressChange` follow up a lost session. */
  origin: 'row' | 'manual' | 'scan' | 'hotspot' | 'restart' | 'addressChange';
  /** Called once, when the request fails or is cancelled. */
  onAbandoned?: () => void;
  /** Replaces a plain repetition of the request. */
  retry?: () => void;
}

export interface PasswordPrompt {
  device: Device;
  /** Why the last password was not accepted. */
  error: unknown;
}

interface SignInState {
  /** The request in progress, including the time that it waits for a password. */
  request: SignInRequest | null;
  isBusy: boolean;
  passwordPrompt: PasswordPrompt | null;
  failure: { error: unknown; request: SignInRequest; retry: () => void } | null;
  /** Replaces any request in progress. Never rejects: the outcome is in the state. */
  connect: (request: SignInRequest) => Promise<void>;
  /** Starts a request at its password prompt. The identity is verified when the password is submitted. */
  promptForPassword: (request: SignInRequest, device: Device) => void;
  submitPassword: (password: string) => Promise<void>;
  cancel: () => void;
}

export type SignInStore = StoreApi<SignInState>;

interface SignInStoreOptions {
  http: HttpService;
  session: SessionStore;
  discovery: DiscoveryStore;
}

const IDLE = { request: null, isBusy: false, passwordPrompt: null, failure: null } as const;

/** Returns the id of the device that `request` is for, where that is known before it answers. */
export function getRequestedId(request: SignInRequest | null): string | null {
  const identity = request?.target.identity;
  return identity && 'id' in identity ? identity.id : null;
}

export function createSignInStore({ http, session, discovery }: SignInStoreOptions): SignInStore {
  let controller = new AbortController();

  /**
   * A device that answered a probe a moment ago and has no password takes one round trip: nothing secret is sent,
   * and the device itself refuses a `deviceId` that is not its own. Resolves to false if the probe was out of date.
   */
  async function signInDirectly(device: Device): Promise<boolean> {
    try {
      await session.getState().signIn(device);
      return true;
    } catch (error) {
      if (hasReplyCode(error, 'wrongDevice') || hasReplyCode(error, 'wrongPassword')) return false;
      throw error;
    }
  }

  /** Resolves to the device if it needs a password, and to `null` once signed in. */
  async function signInWithoutPassword({ target, origin }: SignInRequest, signal: AbortSignal): Promise<Device | null> {
    const onlineDevice = origin === 'row' ? findOnlineDevice(discovery, target) : undefined;
    if (onlineDevice?.needsPassword) return onlineDevice;
    if (onlineDevice && (await signInDirectly(onlineDevice))) return null;

    const device = await locateDevice(target, { http, discovery, signal });
    if (device.needsPassword) return device;
    await session.getState().signIn(device);
    return null;
  }

  return createStore<SignInState>((set, get) => {
    function beginRequest(request: SignInRequest): AbortSignal {
      get().cancel();
      controller = new AbortController();
      set({ request });
      return controller.signal;
    }

    return {
      ...IDLE,

      connect: async (request) => {
        const signal = beginRequest(request);
        set({ isBusy: true });
        try {
          const device = await signInWithoutPassword(request, signal);
          if (!signal.aborted) set(device ? { isBusy: false, passwordPrompt: { device, error: null } } : IDLE);
        } catch (error) {
          if (signal.aborted) return;
          const retry = request.retry ?? (() => void get().connect(request));
          set({ ...IDLE, failure: { error, request, retry } });
          request.onAbandoned?.();
        }
      },

      promptForPassword: (request, device) => {
        beginRequest(request);
        set({ passwordPrompt: { device, error: null } });
      },

      submitPassword: async (password) => {
        const { passwordPrompt, isBusy } = get();
        if (!passwordPrompt || isBusy) return;
        const { signal } = controller;
        set({ isBusy: true, passwordPrompt: { ...passwordPrompt, error: null } });
        try {
          // The address may have passed to another device while the operator was typing.
          const device = await locateDevice(toDeviceTarget(passwordPrompt.device), { http, discovery, signal });
          await session.getState().signIn(device, device.needsPassword ? password : undefined);
          set(IDLE);
        } catch (error) {
          if (!signal.aborted) set({ isBusy: false, passwordPrompt: { ...passwordPrompt, error } });
        }
      },

      cancel: () => {
        const { request, isBusy } = get();
        const { state, disconnect } = session.getState();
        controller.abort();
        set(IDLE);
        // Connect closes as soon as the session is up, which can be before the request has finished.
        if (state === 'connected') return;
        if (isBusy && state === 'connecting') disconnect();
        request?.onAbandoned?.();
      },
    };
  });
}
