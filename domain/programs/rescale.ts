import type { Frame, Layer } from '../layer';
import type { Canvas } from '../layerDefaults';
import type { ProgramContent } from '../program';
import type { Resolution } from '../resolution';
import type { StoredProgram } from './programRecord';

export function hasCanvasSize({ canvasW, canvasH }: Canvas, { width, height }: Resolution): boolean {
  return canvasW === width && canvasH === height;
}

/** Rounds both edges, not the length, so that layers that touch still touch. */
function scaleInterval(start: number, length: number, factor: number, limit: number): [number, number] {
  const scaledStart = Math.min(Math.round(start * factor), limit - 1);
  return [scaledStart, Math.max(Math.round((start + length) * factor) - scaledStart, 1)];
}

function toCenteredSquare({ x, y, w, h }: Frame): Frame {
  const side = Math.min(w, h);
  return { x: x + Math.floor((w - side) / 2), y: y + Math.floor((h - side) / 2), w: side, h: side };
}

function rescaleLayer(layer: Layer, { canvasW, canvasH }: Canvas, { width, height }: Resolution): Layer {
  const xFactor = width / canvasW;
  const yFactor = height / canvasH;
  const [x, w] = scaleInterval(layer.x, layer.w, xFactor, width);
  const [y, h] = scaleInterval(layer.y, layer.h, yFactor, height);
  const frame = { x, y, w, h };

  if (layer.type === 'text' || layer.type === 'scroll') {
    // A horizontal ticker is one line of any length, so only its height limits the font.
    const isTicker = layer.type === 'scroll' && ['left', 'right'].includes(layer.scrollPath);
    const fontFactor = isTicker ? yFactor : Math.min(xFactor, yFactor);
    return { ...layer, ...frame, fontSize: Math.max(Math.round(layer.fontSize * fontFactor), 1) };
  }
  const isSquareClock = layer.type === 'clock' && layer.clockStyle === 'analog' && layer.w === layer.h;
  return { ...layer, ...(isSquareClock ? toCenteredSquare(frame) : frame) };
}

/** Scales frames and font sizes to a canvas of `resolution`. */
export function rescaleProgram<Value extends Canvas & Pick<ProgramContent, 'layers'>>(
  program: Value,
  resolution: Resolution,
): Value {
  if (hasCanvasSize(program, resolution)) return program;
  const layers = program.layers.map((layer) => rescaleLayer(layer, program, resolution));
  return { ...program, canvasW: resolution.width, canvasH: resolution.height, layers };
}

/** A program that awaits a restore is left out: a factory reset also resets the resolution. */
export function listRescaleCandidates(programs: StoredProgram[], resolution: Resolution): StoredProgram[] {
  return programs.filter((program) => !program.isRestorable && !hasCanvasSize(program, resolution));
}
