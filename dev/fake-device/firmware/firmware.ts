import { mkdirSync, rmSync } from 'node:fs';
import type { DeviceStatus } from '@/domain/deviceStatus';
import type { DeviceProfile } from '../profiles';
import { createClock, type Clock } from './clock';
import { createMediaLibrary, type MediaLibrary } from './mediaLibrary';
import { createPlayer, type Player } from './player';
import { getPower } from './power';
import { createRemote, type PressKey } from './remote';
import { createSessions, type Sessions } from './sessions';
import { createFactoryState, type DeviceState } from './state';
import { createUploads, type Uploads } from './uploads';

/** The parts that a restart replaces. */
interface VolatileParts {
  sessions: Sessions;
  player: Player;
  pressKey: PressKey;
  uploads: Uploads;
}

/** The behavior of a device, without its network interfaces. */
export interface Firmware extends VolatileParts {
  profile: DeviceProfile;
  state: DeviceState;
  clock: Clock;
  library: MediaLibrary;
  getStatus: () => DeviceStatus;
  isRestarting: () => boolean;
  restart: (durationMs: number) => void;
  resetToFactory: () => void;
}

interface FirmwareOptions {
  profile: DeviceProfile;
  state: DeviceState;
  mediaDirectory: string;
  getNowMs: () => number;
}

export function createFirmware({ profile, state, mediaDirectory, getNowMs }: FirmwareOptions): Firmware {
  mkdirSync(mediaDirectory, { recursive: true });
  const clock = createClock(state, getNowMs);
  const library = createMediaLibrary(state, profile.id, mediaDirectory);
  let restartEndMs = -Infinity;

  const createVolatileParts = (): VolatileParts => {
    const player = createPlayer(state, clock);
    return {
      player,
      sessions: createSessions(profile, clock),
      pressKey: createRemote(state, player),
      uploads: createUploads(state, clock, library, profile.storageBytes),
    };
  };

  const firmware: Firmware = {
    profile,
    state,
    clock,
    library,
    ...createVolatileParts(),
    getStatus: () => ({
      playback: firmware.player.getPlayback(),
      power: getPower(state, clock),
      resolution: state.resolution,
      storage: {
        storageId: state.storageId,
        freeBytes: firmware.uploads.getFreeBytes(),
        totalBytes: profile.storageBytes,
      },
      clock: clock.getTime(),
      revisions: { ...state.revisions },
    }),
    isRestarting: () => clock.getUptimeMs() < restartEndMs,
    restart: (durationMs) => {
      firmware.uploads.listUploadIds().forEach(firmware.uploads.deleteUpload);
      Object.assign(firmware, createVolatileParts());
      restartEndMs = clock.getUptimeMs() + durationMs;
    },
    resetToFactory: () => {
      Object.assign(state, createFactoryState(profile));
      firmware.restart(0);
      rmSync(mediaDirectory, { recursive: true });
      mkdirSync(mediaDirectory);
    },
  };
  return firmware;
}
