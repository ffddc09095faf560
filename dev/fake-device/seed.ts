import { copyFileSync, linkSync, statSync } from 'node:fs';
import type { MediaItem } from '@/domain/media';
import type { ProgramContent } from '@/domain/program';
import type { ScheduleSlot } from '@/domain/slot';
import { MINUTES_PER_DAY, toTimeOfDay } from '@/domain/timeOfDay';
import { getSampleFilePath, SAMPLE_MEDIA, type SampleMedia } from '../sample-content/media';
import { HAPPY_HOUR_PROGRAM, SAMPLE_PROGRAMS, SUMMER_SALE_PROGRAM } from '../sample-content/programs';
import { SAMPLE_SLOTS } from '../sample-content/schedule';
import type { Firmware } from './firmware/firmware';
import { saveProgram } from './firmware/programs';
import { saveSchedule } from './firmware/schedule';

const MEDIA_VARIANTS = ['file', 'thumbnail'] as const;

/** Bulk content for benchmarks and tests. Media and programs are added; slots replace the week. */
export interface SeedCounts {
  mediaCount?: number;
  programCount?: number;
  /** Spread over the programs of the device, so it needs at least one. */
  slotCount?: number;
}

function addSampleMedia({ library }: Firmware, sample: SampleMedia, mediaId: string, name: string): MediaItem {
  const { mimeType, width, height, durationSec } = sample;
  const bytes = statSync(library.getFilePath(mediaId, 'file')).size;
  return library.addMedia(mediaId, { name, mimeType, bytes, width, height, durationSec });
}

function copySampleFiles({ library }: Firmware, sample: SampleMedia, mediaId: string): void {
  for (const variant of MEDIA_VARIANTS) {
    copyFileSync(getSampleFilePath(sample, variant), library.getFilePath(mediaId, variant));
  }
}

export function seedSampleContent(firmware: Firmware): void {
  // The library lists the newest item first.
  for (const sample of [...SAMPLE_MEDIA].reverse()) {
    copySampleFiles(firmware, sample, sample.id);
    addSampleMedia(firmware, sample, sample.id, sample.name);
  }
  SAMPLE_PROGRAMS.forEach((program) => saveProgram(firmware, program, null));
  firmware.player.playOnDemand({ kind: 'program', programId: SUMMER_SALE_PROGRAM.id, overridesSchedule: false });
  saveSchedule(firmware, SAMPLE_SLOTS, firmware.state.revisions.schedule);
}

function seedMedia(firmware: Firmware, mediaCount: number): void {
  const { library, state } = firmware;
  const firstNumber = state.revisions.media + 1;
  const getMediaId = (index: number): string => `seed-media-${firstNumber + index}`;
  for (let index = 0; index < mediaCount; index += 1) {
    const sampleIndex = index % SAMPLE_MEDIA.length;
    const sample = SAMPLE_MEDIA[sampleIndex] as SampleMedia;
    const mediaId = getMediaId(index);
    if (index === sampleIndex) copySampleFiles(firmware, sample, mediaId);
    else {
      for (const variant of MEDIA_VARIANTS) {
        linkSync(library.getFilePath(getMediaId(sampleIndex), variant), library.getFilePath(mediaId, variant));
      }
    }
    addSampleMedia(firmware, sample, mediaId, `${firstNumber + index} ${sample.name}`);
  }
}

function createSeedProgram({ state }: Firmware): ProgramContent {
  const number = state.revisions.programs + 1;
  const { width, height } = state.resolution;
  const name = `Program ${number}`;
  const frame = { x: 0, y: 0, w: width, h: height };
  const layers = HAPPY_HOUR_PROGRAM.layers
    .filter((layer) => layer.type === 'scroll')
    .map((layer) => ({ ...layer, ...frame, text: name, fontSize: Math.floor(height / 3) }));
  return { ...HAPPY_HOUR_PROGRAM, id: `seed-program-${number}`, name, canvasW: width, canvasH: height, layers };
}

function createSeedSlots({ state }: Firmware, slotCount: number): ScheduleSlot[] {
  const durationMinutes = Math.floor(MINUTES_PER_DAY / Math.ceil(slotCount / 7));
  return Array.from({ length: slotCount }, (_, index) => {
    const stored = state.programs[index % state.programs.length];
    if (!stored) throw new Error(`slotCount ${slotCount} requires at least one program`);
    const startMinute = Math.floor(index / 7) * durationMinutes;
    return {
      id: `seed-slot-${index + 1}`,
      days: [(index % 7) + 1],
      start: toTimeOfDay(startMinute),
      end: toTimeOfDay(startMinute + durationMinutes),
      programId: stored.program.id,
    };
  });
}

export function seedBulkContent(firmware: Firmware, { mediaCount = 0, programCount = 0, slotCount }: SeedCounts): void {
  seedMedia(firmware, mediaCount);
  for (let index = 0; index < programCount; index += 1) saveProgram(firmware, createSeedProgram(firmware), null);
  if (slotCount === undefined) return;
  saveSchedule(firmware, createSeedSlots(firmware, slotCount), firmware.state.revisions.schedule);
}
