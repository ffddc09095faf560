import { type DeviceStatus, type PlaybackSource } from '@/domain/deviceStatus';
import type { Resolution } from '@/domain/resolution';
import { isWithinOnHours, type PowerTimer } from '@/domain/power';
import { toWeekTime } from '@/domain/deviceClock';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { RESTORED_BRIGHTNESS } from '@/domain/screenLight';
import type { Connection } from './connection';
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

/** The device ignores it if a source of another kind has taken over. */
export async function stopPlayback(store: StatusStore, sourceKind: PlaybackSource['kind']): Promise<void> {
  await store.getState().sendCommand((client) => client.stopPlayback(sourceKind));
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

/** Saves the timer. A device applies `on` at once, so a timed setting carries the state that its timer gives now. */
export async function setPowerTimer(store: StatusStore, timer: PowerTimer): Promise<void> {
  const { status, getWallClockMs, sendCommand } = store.getState();
  const time = toTimeOfDay(toWeekTime(getWallClockMs()).minuteOfDay);
  const on = timer.mode === 'timed' ? isWithinOnHours(timer, time) : status.power.on;
  await sendCommand((client) => client.setPower({ ...timer, on }));
}

/** Resolves to `true` when the device restarts to apply `resolution`. */
export async function applyResolution({ status, expectRestart }: Connection, resolution: Resolution): Promise<boolean> {
  const { restartDurationSec } = await status.getState().sendCommand(async (client) => {
    const reply = await client.setResolution(resolution);
    // Before the status is published: its subscribers send requests that would otherwise count as failures.
    if (reply.restartDurationSec > 0) expectRestart(reply.restartDurationSec);
    return reply;
  });
  return restartDurationSec > 0;
}
