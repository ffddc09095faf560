import { z } from 'zod';
import { isMediaLayer, type Layer, type LayerOf, type LayerType } from '../layer';
import { MAX_LAYER_COUNT } from '../limits';
import { countVideoLayers, programContentSchema } from '../program';
import { clampFrame } from './frame';
import { followScrollDefaults } from './scrollDefaults';

const { canvasW, canvasH, layers } = programContentSchema.shape;

export const designSchema = z.object({ canvasW, canvasH, layers });
/** The part of a program that the editor changes. */
export type Design = z.infer<typeof designSchema>;

export type LayerPatch<Type extends LayerType = LayerType> = {
  [Each in Type]: Partial<Omit<LayerOf<Each>, 'id' | 'type' | 'z'>>;
}[Type];

/** A duplicate is shifted by this share of the canvas's shorter side, so that it shows. */
const DUPLICATE_OFFSET_RATIO = 0.05;

/** The layers of the result run from back to front. */
export function toDesign(program: Design): Design {
  const sortedLayers = [...program.layers].sort((first, second) => first.z - second.z);
  return { canvasW: program.canvasW, canvasH: program.canvasH, layers: sortedLayers };
}

/** Stacks `orderedLayers` from back to front. */
function stackLayers(design: Design, orderedLayers: Layer[]): Design {
  return { ...design, layers: orderedLayers.map((layer, z) => (layer.z === z ? layer : { ...layer, z })) };
}

function insertLayer(design: Design, layer: Layer, index: number): Design {
  return stackLayers(design, [...design.layers.slice(0, index), layer, ...design.layers.slice(index)]);
}

/** Returns the limit that one more layer of `type` would exceed. `maxVideoLayers` is `null` for an unknown device. */
export function findExceededLimit(
  design: Design,
  type: LayerType,
  maxVideoLayers: number | null,
): 'layerCount' | 'videoLayerCount' | null {
  if (design.layers.length >= MAX_LAYER_COUNT) return 'layerCount';
  const isAtVideoLimit = maxVideoLayers !== null && countVideoLayers(design) >= maxVideoLayers;
  return type === 'video' && isAtVideoLimit ? 'videoLayerCount' : null;
}

/** A picture goes behind the text and clocks, which it would otherwise hide. Any other layer goes in front. */
export function addLayer(design: Design, layer: Layer): Design {
  const index = isMediaLayer(layer) ? design.layers.map(isMediaLayer).lastIndexOf(true) + 1 : design.layers.length;
  return insertLayer(design, layer, index);
}

export function duplicateLayer(design: Design, layerId: string, copyId: string): Design {
  const index = design.layers.findIndex(({ id }) => id === layerId);
  const layer = design.layers[index];
  if (!layer) return design;
  const offset = Math.ceil(Math.min(design.canvasW, design.canvasH) * DUPLICATE_OFFSET_RATIO);
  const x = layer.x + (layer.x + layer.w + offset <= design.canvasW ? offset : -offset);
  const y = layer.y + (layer.y + layer.h + offset <= design.canvasH ? offset : -offset);
  return insertLayer(design, { ...layer, id: copyId, ...clampFrame({ ...layer, x, y }, design) }, index + 1);
}

export function removeLayer(design: Design, layerId: string): Design {
  return { ...design, layers: design.layers.filter(({ id }) => id !== layerId) };
}

/** `layerIds` runs from back to front. */
export function reorderLayers(design: Design, layerIds: string[]): Design {
  const sortedLayers = [...design.layers].sort(
    (first, second) => layerIds.indexOf(first.id) - layerIds.indexOf(second.id),
  );
  return sortedLayers.every((layer, index) => layer === design.layers[index])
    ? design
    : stackLayers(design, sortedLayers);
}

/** Changes one layer, and keeps it inside the canvas. */
export function updateLayer(design: Design, layerId: string, patch: LayerPatch): Design {
  const updatedLayers = design.layers.map((layer) => {
    if (layer.id !== layerId) return layer;
    const patched = followScrollDefaults(layer, { ...layer, ...patch }, design);
    return { ...patched, ...clampFrame(patched, design) };
  });
  return { ...design, layers: updatedLayers };
}
