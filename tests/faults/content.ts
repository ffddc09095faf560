import type { Design } from '@/domain/editor/design';
import { createDefaultLayer } from '@/domain/layerDefaults';
import { toTimeOfDay } from '@/domain/timeOfDay';
import type { Target } from './world';

const SLOT_DURATION_MINUTES = 5;

/** A text layer, and a video layer if `mediaId` is given. */
export function createDesign({ device }: Target, text: string, mediaId?: string): Design {
  const { width: canvasW, height: canvasH } = device.firmware.profile.resolution;
  const canvas = { canvasW, canvasH };
  const layers = [createDefaultLayer('text', { id: 'text', z: 0, canvas, text })];
  if (mediaId) layers.push(createDefaultLayer('video', { id: 'video', z: 1, canvas, mediaIds: [mediaId] }));
  return { ...canvas, layers };
}

export function createProgram(target: Target) {
  const { createValue, originalProgramIds } = target.model;
  const id = createValue('program');
  originalProgramIds.add(id);
  const updatedAt = new Date().toISOString();
  return { id, name: createValue('name'), updatedAt, ...createDesign(target, createValue('text')) };
}

/** The number in its id gives each slot a time of its own. */
export function createSlot({ model }: Target, programId: string) {
  const id = model.createValue('slot');
  const startMinute = Number(id.split('-').at(-1)) * SLOT_DURATION_MINUTES;
  const [start, end] = [startMinute, startMinute + SLOT_DURATION_MINUTES].map(toTimeOfDay);
  return { id, days: [1, 4], start, end, programId };
}
