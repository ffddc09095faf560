import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useConnection } from '@/context/ConnectionContext';
import type { MediaKindFilter } from '@/domain/mediaQuery';
import { useAction } from '@/hooks/useAction';

const SKELETON_ROW_COUNT = 4;

interface MediaGridPlaceholderProps {
  kind: MediaKindFilter;
  columnCount: number;
  onUpload: () => void;
}

/** What the grid shows without items: the load in progress, its failure, or an empty device. */
export function MediaGridPlaceholder({ kind, columnCount, onUpload }: MediaGridPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const { items, loadError, reload } = useStore(useConnection().media);
  const { run, isBusy } = useAction();

  if (items) {
    return (
      <EmptyState icon={Images} title={t(`media.empty.${kind}`)} message={t('media.empty.message')}>
        <Button variant="secondary" icon={Upload} label={t('media.empty.action')} onPress={onUpload} />
      </EmptyState>
    );
  }

  if (loadError) {
    return (
      <LoadErrorState title={t('media.loadFailed')} error={loadError} isRetrying={isBusy} onRetry={() => run(reload)} />
    );
  }

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton className="mx-1.5 mb-2 h-[46px] rounded-field" />
      <Skeleton className="mx-1.5 mb-3 h-9 w-56 rounded-full" />
      <View className="flex-row flex-wrap">
        {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
          <View key={index} className="gap-2 px-1.5 pb-5" style={{ width: `${Math.floor(100 / columnCount)}%` }}>
            <Skeleton className="aspect-[16/10] w-full rounded-field" />
            <Skeleton className="h-3.5 w-3/4 rounded" />
            <Skeleton className="h-3 w-1/2 rounded" />
          </View>
        ))}
      </View>
    </View>
  );
}
