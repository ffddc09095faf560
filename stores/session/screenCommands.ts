import type { DeviceStatus } from '@/domain/deviceStatus';
import { RESTORED_BRIGHTNESS } from '@/domain/screenLight';
import type { StatusStore } from './statusStore';

export type Level = 'volume' | 'brightness';

function patchPlayback(values: Partial<DeviceStatus['playback']>): (status: DeviceStatus) => DeviceStatus {
  return (status) => ({ ...status, playback: { ...status.playback, ...values } });
}

export async function setPlaying(store: StatusStore, playing: boolean): Promise<void> {
  await store
    .getState()
    .sendCommand((client) => (playing ? client.resumePlayback() : client.pausePlayback()), patchPlayback({ playing }));
}

export async function setLevel(store: StatusStore, level: Level, value: number): Promise<void> {
  await store
    .getState()
    .sendCommand(
      (client) => (level === 'volume' ? client.setVolume(value) : client.setBrightness(value)),
      patchPlayback({ [level]: value }),
    );
}

/** Switches the screen now, and leaves its timer as it is. */
export async function setScreenPower(store: StatusStore, on: boolean): Promise<void> {
  const power = { ...store.getState().status.power, on };
  await store.getState().sendCommand(
    (client) => client.setPower(power),
    (status) => ({ ...status, power }),
  );
}

/** Removes every reason for which the screen is dark. */
export async function turnScreenOn(store: StatusStore): Promise<void> {
  const { power, playback } = store.getState().status;
  if (!power.on) await setScreenPower(store, true);
  if (playback.brightness === 0) await setLevel(store, 'brightness', RESTORED_BRIGHTNESS);
}
