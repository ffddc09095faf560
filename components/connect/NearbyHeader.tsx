import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { NearbyProblem } from './NearbyProblem';
import { NearbySkeleton } from './NearbySkeleton';
import { SearchingIndicator } from './SearchingIndicator';
import type { ListSnapshot } from './useListSnapshot';

/** The label of the first section and, while it has no rows, their placeholder. */
export function NearbyHeader({ sections, status }: ListSnapshot): ReactNode {
  const { t } = useTranslation();
  const onlineCount = sections.nearby.filter(({ isOnline }) => isOnline).length;
  const isEmpty = sections.nearby.length === 0;

  return (
    <View className={`pt-4 ${isEmpty ? '' : 'pb-2.5'}`}>
      <Section
        title={onlineCount > 0 ? t('connect.nearbyWithCount', { total: onlineCount }) : t('connect.nearby')}
        trailing={status !== 'noWifi' && <SearchingIndicator />}
      >
        {/* Above recent devices the skeleton has one row, so that they stay in view. */}
        {isEmpty && status === 'searching' && <NearbySkeleton rowCount={sections.recent.length > 0 ? 1 : 3} />}
        {isEmpty && status !== 'searching' && <NearbyProblem problem={status} />}
      </Section>
    </View>
  );
}
