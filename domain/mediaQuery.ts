import type { MediaItem } from './media';
import { createSearchMatcher } from './textSearch';

export const MEDIA_KIND_FILTERS = ['all', 'image', 'video'] as const;
export type MediaKindFilter = (typeof MEDIA_KIND_FILTERS)[number];

export const MEDIA_SORT_ORDERS = ['newest', 'oldest', 'name', 'largest'] as const;
export type MediaSortOrder = (typeof MEDIA_SORT_ORDERS)[number];

export interface MediaQuery {
  searchText: string;
  kind: MediaKindFilter;
  sortOrder: MediaSortOrder;
}

export const DEFAULT_MEDIA_QUERY: MediaQuery = { searchText: '', kind: 'all', sortOrder: 'newest' };

/** Filters and sorts `items`, which are newest first, as a device lists them. `language` collates names. */
export function queryMedia(items: readonly MediaItem[], query: MediaQuery, language: string): MediaItem[] {
  const matchesSearch = createSearchMatcher(query.searchText);
  const matches = items.filter(
    ({ kind, name }) => (query.kind === 'all' || kind === query.kind) && matchesSearch(name),
  );

  switch (query.sortOrder) {
    case 'newest':
      return matches;
    case 'oldest':
      return matches.reverse();
    case 'largest':
      return matches.sort((a, b) => b.bytes - a.bytes);
    case 'name': {
      const collator = new Intl.Collator(language, { numeric: true });
      return matches.sort((a, b) => collator.compare(a.name, b.name));
    }
  }
}

/** Returns the items of `mediaIds` in order, without those that the device does not have. */
export function findMediaItems(mediaIds: string[], itemsById: ReadonlyMap<string, MediaItem>): MediaItem[] {
  return mediaIds.flatMap((mediaId) => itemsById.get(mediaId) ?? []);
}
