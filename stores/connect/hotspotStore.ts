import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDeviceName } from '@/domain/network/deviceList';
import type { HotspotCode } from '@/domain/network/scanCode';
import type { Services } from '@/services/services';
import type { JoinFailure } from '@/services/wifi';
import type { DiscoveryStore } from './discoveryStore';
import { pollHotspotDevice, watchForManualJoin } from './hotspotSearch';
import { toDeviceTarget } from './locateDevice';
import type { SignInStore } from './signInStore';

export type ManualJoinReason = JoinFailure | 'noAnswer' | 'chosen';

type HotspotStep =
  | { kind: 'permission' | 'joining' | 'locating' | 'signingIn' }
  | { kind: 'manual'; reason: ManualJoinReason; isChecking: boolean };

interface HotspotState {
  /** The code being joined or, afterwards, the last one. It stays in memory only, for joining again. */
  code: HotspotCode | null;
  /** `null` when no join is in progress. */
  step: HotspotStep | null;
  start: (code: HotspotCode) => Promise<void>;
  /** Continues from the `permission` step. */
  requestPermission: () => Promise<void>;
  joinManually: () => void;
  /** Looks for the device from the `manual` step. A return to the app or a network change does the same. */
  checkManualJoin: () => Promise<void>;
  /** Ends a join in progress and releases its network. */
  cancel: () => void;
  /** Releases the network of a session that has ended. */
  leaveNetwork: () => void;
}

export type HotspotStore = StoreApi<HotspotState>;

interface HotspotStoreOptions {
  services: Services;
  discovery: DiscoveryStore;
  signIn: SignInStore;
}

export function createHotspotStore({ services, discovery, signIn }: HotspotStoreOptions): HotspotStore {
  const { wifi } = services.connect;
  let controller = new AbortController();
  let stopWatching: (() => void) | null = null;

  /** Stops whatever the previous step left running. */
  function renewSignal(): AbortSignal {
    controller.abort();
    controller = new AbortController();
    return controller.signal;
  }

  const store = createStore<HotspotState>((set, get) => {
    async function findAndSignIn(code: HotspotCode, searchSignal: AbortSignal): Promise<void> {
      const device = await pollHotspotDevice(code, { services, discovery, signal: searchSignal });
      if (searchSignal.aborted) return;
      if (!device) return showManualJoin('noAnswer');

      const signal = renewSignal();
      set({ step: { kind: 'signingIn' } });
      await signIn.getState().connect({
        target: toDeviceTarget(device),
        name: getDeviceName(device),
        origin: 'hotspot',
        onAbandoned: get().leaveNetwork,
        retry: () => void get().start(code),
      });
      if (!signal.aborted) set({ step: null });
    }

    function showManualJoin(reason: ManualJoinReason): void {
      controller.abort();
      set({ step: { kind: 'manual', reason, isChecking: false } });
    }

    async function joinNetwork(code: HotspotCode, signal: AbortSignal): Promise<void> {
      set({ step: { kind: 'joining' } });
      const result = await wifi.joinNetwork(code.ssid, code.password);
      if (signal.aborted) {
        // The system's join cannot be cancelled, so it is undone, unless the operator has scanned the code again.
        if (get().code === code && get().step === null) get().leaveNetwork();
        return;
      }
      if (result !== 'joined' && result !== 'unconfirmed') return showManualJoin(result);

      set({ step: { kind: 'locating' } });
      await findAndSignIn(code, signal);
    }

    return {
      code: null,
      step: null,

      start: async (code) => {
        get().cancel();
        signIn.getState().cancel();
        const signal = renewSignal();
        set({ code });
        const hasPermission = await wifi.hasJoinPermission();
        if (signal.aborted) return;
        if (hasPermission) await joinNetwork(code, signal);
        else set({ step: { kind: 'permission' } });
      },

      requestPermission: async () => {
        const signal = renewSignal();
        const isGranted = await wifi.requestJoinPermission();
        const { code } = get();
        if (signal.aborted || !code) return;
        if (isGranted) await joinNetwork(code, signal);
        else showManualJoin('permissionRefused');
      },

      joinManually: () => showManualJoin('chosen'),

      checkManualJoin: async () => {
        const { code, step } = get();
        if (!code || step?.kind !== 'manual') return;
        set({ step: { ...step, isChecking: true } });
        await findAndSignIn(code, renewSignal());
      },

      cancel: () => {
        const { step } = get();
        controller.abort();
        set({ step: null });
        // From this step on, the sign-in request releases the network when it is abandoned.
        if (step?.kind === 'signingIn') signIn.getState().cancel();
        else if (step) get().leaveNetwork();
      },

      leaveNetwork: () => {
        const { code } = get();
        if (code) void wifi.leaveNetwork(code.ssid).then(discovery.getState().searchAgain);
      },
    };
  });

  store.subscribe(({ step, checkManualJoin }) => {
    if (step?.kind === 'manual') {
      stopWatching ??= watchForManualJoin(services, () => void checkManualJoin());
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  });
  return store;
}
