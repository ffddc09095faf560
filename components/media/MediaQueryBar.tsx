import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { MAX_CHROME_FONT_SCALE, Text } from '@/components/ui/Text';
import { useFormat } from '@/context/FormatContext';
import { DEFAULT_MEDIA_QUERY, MEDIA_KIND_FILTERS, MEDIA_SORT_ORDERS, type MediaQuery } from '@/domain/mediaQuery';

interface MediaQueryBarProps {
  query: MediaQuery;
  onChange: (query: MediaQuery) => void;
  hasKindFilter: boolean;
  matchCount: number;
}

export function MediaQueryBar({ query, onChange, hasKindFilter, matchCount }: MediaQueryBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isSortOpen, setIsSortOpen] = useState(false);

  return (
    <View className={`gap-1 px-1.5 ${hasKindFilter ? 'pb-2' : 'pb-3'}`}>
      <View className="flex-row items-center gap-2">
        <SearchField
          label={t('media.search')}
          value={query.searchText}
          onChange={(searchText) => onChange({ ...query, searchText })}
          className="flex-1"
        />
        <IconButton
          icon={ArrowDownUp}
          variant="raised"
          tone={query.sortOrder === DEFAULT_MEDIA_QUERY.sortOrder ? 'foreground' : 'link'}
          label={t('media.sort.button', { order: t(`media.sort.${query.sortOrder}`) })}
          onPress={() => setIsSortOpen(true)}
        />
      </View>
      {hasKindFilter && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View role="radiogroup" aria-label={t('media.filter.label')} className="flex-row gap-2">
            {MEDIA_KIND_FILTERS.map((kind) => (
              <Chip
                key={kind}
                label={t(`media.filter.${kind}`)}
                isSelected={kind === query.kind}
                onPress={() => onChange({ ...query, kind })}
              />
            ))}
          </View>
          <Text
            variant="detail"
            tone="secondary"
            isTabular
            aria-live="polite"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {t('media.itemCount', { count: matchCount, value: formatNumber(matchCount) })}
          </Text>
        </View>
      )}
      <Sheet isOpen={isSortOpen} onClose={() => setIsSortOpen(false)}>
        <SheetContent title={t('media.sort.title')}>
          <View role="radiogroup" aria-label={t('media.sort.title')} className="-mx-4">
            {MEDIA_SORT_ORDERS.map((sortOrder) => (
              <ListRow
                key={sortOrder}
                title={t(`media.sort.${sortOrder}`)}
                isChecked={sortOrder === query.sortOrder}
                trailing={sortOrder === query.sortOrder && <Icon icon={Check} tone="link" />}
                onPress={() => {
                  setIsSortOpen(false);
                  onChange({ ...query, sortOrder });
                }}
              />
            ))}
          </View>
        </SheetContent>
      </Sheet>
    </View>
  );
}
