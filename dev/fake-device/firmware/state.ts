import { randomUUID } from 'node:crypto';
import type { PlaybackSource } from '@/domain/deviceStatus';
import type { MediaItem } from '@/domain/media';
import type { PowerSetting } from '@/domain/power';
import type { ProgramContent } from '@/domain/program';
import type { Resolution } from '@/domain/resolution';
import type { ScheduleSlot } from '@/domain/slot';
import type { DeviceProfile } from '../profiles';

export interface StoredMedia {
  item: MediaItem;
  mimeType: string;
}

export interface StoredProgram {
  program: ProgramContent;
  revision: number;
}

export type OnDemandSource = Extract<PlaybackSource, { kind: 'media' | 'program' }>;

/** Everything that survives a restart. */
export interface DeviceState {
  storageId: string;
  /** Storage taken by the "fill storage" fault. */
  fillerBytes: number;
  media: StoredMedia[];
  programs: StoredProgram[];
  slots: ScheduleSlot[];
  revisions: { media: number; programs: number; schedule: number };
  onDemand: OnDemandSource | null;
  /** Set while `onDemand` outranks the schedule. It lapses when the next slot start is no longer this one. */
  override: { nextSlotStartMs: number | null } | null;
  power: PowerSetting;
  /** `power.on` outranks the timer while the next timed transition is this one. */
  nextPowerTransitionMs: number | null;
  resolution: Resolution;
  volume: number;
  brightness: number;
  clockOffsetMs: number;
  timeZone: string;
}

export function createFactoryState(profile: DeviceProfile): DeviceState {
  return {
    storageId: randomUUID(),
    fillerBytes: 0,
    media: [],
    programs: [],
    slots: [],
    revisions: { media: 0, programs: 0, schedule: 0 },
    onDemand: null,
    override: null,
    power: { mode: 'manual', on: true, onTime: null, offTime: null },
    nextPowerTransitionMs: null,
    resolution: profile.resolution,
    volume: 35,
    brightness: 100,
    clockOffsetMs: 0,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
