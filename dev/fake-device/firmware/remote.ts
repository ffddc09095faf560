import { clampNumber } from '@/domain/clampNumber';
import type { RemoteKey } from '@/domain/deviceStatus';
import type { Player } from './player';
import type { DeviceState } from './state';

const VOLUME_STEP = 5;

export type PressKey = (key: RemoteKey, commandId: string) => void;

export function createRemote(state: DeviceState, player: Player): PressKey {
  const appliedCommandIds = new Set<string>();
  const changeVolume = (change: number): void => {
    state.volume = clampNumber(state.volume + change, 0, 100);
  };
  const actions: Record<RemoteKey, () => void> = {
    next: () => player.stepList(1),
    right: () => player.stepList(1),
    previous: () => player.stepList(-1),
    left: () => player.stepList(-1),
    up: () => changeVolume(VOLUME_STEP),
    down: () => changeVolume(-VOLUME_STEP),
    ok: () => player.setPaused(player.getPlayback().playing),
    back: () => player.stopSource(player.getPlayback().source.kind),
  };

  return (key, commandId) => {
    if (appliedCommandIds.has(commandId)) return;
    appliedCommandIds.add(commandId);
    actions[key]();
  };
}
