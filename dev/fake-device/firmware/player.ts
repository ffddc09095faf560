import { toWeekTime } from '@/domain/deviceClock';
import type { DeviceStatus, PlaybackSource } from '@/domain/deviceStatus';
import type { ScheduleSlot } from '@/domain/slot';
import { findActiveSlot } from '@/domain/slotRules';
import { MS_PER_MINUTE } from '@/domain/timeUnits';
import type { Clock } from './clock';
import { getItemIndex, getItemStartMs } from './listRotation';
import { getMedia, getProgram } from './lookup';
import { endOverride, isOverrideActive, startOverride } from './onDemand';
import { createPlayhead } from './playhead';
import type { DeviceState, OnDemandSource } from './state';

const TEMPORARY_SOURCE_DURATION_MS = 5 * MS_PER_MINUTE;

type TemporarySource = Extract<PlaybackSource, { kind: 'preview' | 'testPattern' }>;

/** Decides what the screen shows (docs/protocol.md, "What the screen shows"). */
export interface Player {
  getPlayback: () => DeviceStatus['playback'];
  playOnDemand: (source: OnDemandSource) => void;
  showTemporarySource: (source: TemporarySource) => void;
  returnToSchedule: () => void;
  setPaused: (isPaused: boolean) => void;
  stopSource: (sourceKind: PlaybackSource['kind']) => void;
  stepList: (step: 1 | -1) => void;
}

function getSourceName(state: DeviceState, source: PlaybackSource): string {
  switch (source.kind) {
    case 'media':
      return getMedia(state, source.request.mediaIds[source.currentIndex] ?? '').item.name;
    case 'program':
    case 'schedule':
      return getProgram(state, source.programId).program.name;
    case 'preview':
      return source.program.name;
    case 'testPattern':
      return source.pattern;
    case 'idle':
      return '';
  }
}

export function createPlayer(state: DeviceState, clock: Clock): Player {
  let temporary: { source: TemporarySource; expiresAtMs: number } | null = null;
  let playhead = createPlayhead(clock);
  let playheadOwner: PlaybackSource | string | null = null;

  const findCurrentSlot = (): ScheduleSlot | undefined =>
    findActiveSlot(state.slots, toWeekTime(clock.getWallMinuteMs()));

  const selectSource = (): PlaybackSource => {
    if (temporary && clock.getUptimeMs() < temporary.expiresAtMs) return temporary.source;
    const slot = isOverrideActive(state, clock) ? undefined : findCurrentSlot();
    if (slot) return { kind: 'schedule', programId: slot.programId, slotId: slot.id };
    return state.onDemand ?? { kind: 'idle' };
  };

  /** Selects the source and gives a new one a new playhead, so that it starts playing from its beginning. */
  const resolveSource = (): PlaybackSource => {
    const source = selectSource();
    const owner = source.kind === 'schedule' ? source.slotId : source;
    if (owner !== playheadOwner) playhead = createPlayhead(clock);
    playheadOwner = owner;
    if (source.kind !== 'media') return source;
    const currentIndex = getItemIndex(state, source.request, playhead.getPositionMs());
    return { kind: 'media', request: { ...source.request }, currentIndex };
  };

  return {
    getPlayback: () => {
      const source = resolveSource();
      return {
        playing: source.kind !== 'idle' && !playhead.isPaused(),
        currentName: getSourceName(state, source),
        volume: state.volume,
        brightness: state.brightness,
        source: { ...source },
        onDemandName: state.onDemand && getSourceName(state, state.onDemand),
      };
    },
    playOnDemand: (source) => {
      if (source.kind === 'media') source.request.mediaIds.forEach((mediaId) => getMedia(state, mediaId));
      else getProgram(state, source.programId);
      temporary = null;
      state.onDemand = source;
      startOverride(state, clock);
      resolveSource();
    },
    showTemporarySource: (source) => {
      temporary = { source, expiresAtMs: clock.getUptimeMs() + TEMPORARY_SOURCE_DURATION_MS };
    },
    returnToSchedule: () => {
      temporary = null;
      endOverride(state);
    },
    setPaused: (isPaused) => {
      resolveSource();
      playhead.setPaused(isPaused);
    },
    stopSource: (sourceKind) => {
      if (resolveSource().kind !== sourceKind) return;
      if (sourceKind === 'preview' || sourceKind === 'testPattern') temporary = null;
      if (sourceKind !== 'media' && sourceKind !== 'program') return;
      endOverride(state);
      if (!findCurrentSlot()) state.onDemand = null;
    },
    stepList: (step) => {
      const source = resolveSource();
      if (source.kind !== 'media') return;
      const itemCount = source.request.mediaIds.length;
      const index = (source.currentIndex + step + itemCount) % itemCount;
      playhead.setPositionMs(getItemStartMs(state, source.request, index));
    },
  };
}
