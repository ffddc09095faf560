import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { refreshControlColors } from '@/constants/theme';
import { useConnection } from '@/context/ConnectionContext';
import { useFormat } from '@/context/FormatContext';
import { clampNumber } from '@/domain/clampNumber';
import type { MediaItem } from '@/domain/media';
import { DEFAULT_MEDIA_QUERY, queryMedia } from '@/domain/mediaQuery';
import { useAction } from '@/hooks/useAction';
import { MediaGridPlaceholder } from './MediaGridPlaceholder';
import { MediaQueryBar } from './MediaQueryBar';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 170;

interface MediaGridProps {
  /** Lists only this kind, without the type filter. */
  kind?: MediaItem['kind'];
  /** The number of columns on a tablet. */
  maxColumnCount: number;
  renderTile: (item: MediaItem) => ReactElement;
  onUpload: () => void;
}

/** The connected device's media, with search, filter, sort and pull to refresh. */
export function MediaGrid({ kind, maxColumnCount, renderTile, onUpload }: MediaGridProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { media, status } = useConnection();
  const items = useStore(media, (state) => state.items);
  const refreshAction = useAction();
  const [query, setQuery] = useState({ ...DEFAULT_MEDIA_QUERY, kind: kind ?? DEFAULT_MEDIA_QUERY.kind });
  const matches = useMemo(() => queryMedia(items ?? [], query, language), [items, query, language]);
  const fittingColumnCount = Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH);
  const columnCount = clampNumber(fittingColumnCount, MIN_COLUMN_COUNT, maxColumnCount);

  const refreshControl = (
    <RefreshControl
      refreshing={refreshAction.isBusy}
      onRefresh={() => refreshAction.run(() => Promise.all([media.getState().reload(), status.getState().refresh()]))}
      {...refreshControlColors}
    />
  );

  if (!items?.some((item) => kind === undefined || item.kind === kind)) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.content, styles.placeholder]}>
        <MediaGridPlaceholder kind={kind ?? 'all'} columnCount={columnCount} onUpload={onUpload} />
      </ScrollView>
    );
  }

  return (
    <FlashList
      testID="media-grid"
      data={matches}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderTile(item)}
      numColumns={columnCount}
      // The default follows the first visible tile, so a new sort order would scroll away from the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <MediaQueryBar query={query} onChange={setQuery} hasKindFilter={!kind} matchCount={matches.length} />
      }
      ListEmptyComponent={
        <EmptyState icon={SearchX} title={t('media.noMatch.title')} message={t('media.noMatch.message')}>
          <Button
            variant="secondary"
            label={t('media.noMatch.action')}
            onPress={() => setQuery({ ...query, searchText: '', kind: kind ?? 'all' })}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Each tile's own margin completes the 16-point page margin.
  content: { paddingHorizontal: 10, paddingTop: 12 },
  placeholder: { flexGrow: 1 },
});
