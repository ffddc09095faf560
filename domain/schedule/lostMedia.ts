import { isMediaLayer, type Layer } from '../layer';
import type { MediaItem } from '../media';

/** Names by media id, including media that the device no longer has. */
type MediaNames = Readonly<Record<string, string>>;

/**
 * Maps each lost media id to the item uploaded again under its name. A name that two lost or two present items
 * share is left out, since the wrong picture could reach the screen.
 */
export function matchMediaByName(
  lostMediaIds: readonly string[],
  mediaNames: MediaNames,
  items: readonly MediaItem[],
): Map<string, MediaItem> {
  const matches = new Map<string, MediaItem>();
  for (const mediaId of lostMediaIds) {
    const name = mediaNames[mediaId];
    const [item, secondItem] = items.filter((candidate) => candidate.name === name);
    const isNameShared = lostMediaIds.some((otherId) => otherId !== mediaId && mediaNames[otherId] === name);
    if (item && !secondItem && !isNameShared) matches.set(mediaId, item);
  }
  return matches;
}

export function relinkMedia(layers: readonly Layer[], matches: ReadonlyMap<string, MediaItem>): Layer[] {
  return layers.map((layer) => {
    if (!isMediaLayer(layer)) return layer;
    const mediaIds = layer.mediaIds.map((mediaId) => {
      const item = matches.get(mediaId);
      return item?.kind === layer.type ? item.id : mediaId;
    });
    return { ...layer, mediaIds };
  });
}

/** Removes `omittedIds` from the layers, and each layer that has no media left. */
export function omitMedia(layers: readonly Layer[], omittedIds: readonly string[]): Layer[] {
  return layers.flatMap((layer): Layer[] => {
    if (!isMediaLayer(layer)) return [layer];
    const mediaIds = layer.mediaIds.filter((mediaId) => !omittedIds.includes(mediaId));
    return mediaIds.length > 0 ? [{ ...layer, mediaIds }] : [];
  });
}
