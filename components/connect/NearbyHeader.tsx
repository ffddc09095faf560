import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import type { DeviceSections } from '@/domain/network/deviceList';
import { NearbyProblem } from './NearbyProblem';
import { NearbySkeleton } from './NearbySkeleton';
import { SearchingIndicator } from './SearchingIndicator';
import type { NearbyStatus } from './useNearbyStatus';

/** The label of the first section and, while it has no rows, what stands in for them. */
export function NearbyHeader({ sections, status }: { sections: DeviceSections; status: NearbyStatus }): ReactNode {
  const { t } = useTranslation();
  const onlineCount = sections.nearby.filter(({ isOnline }) => isOnline).length;
  const isEmpty = sections.nearby.length === 0;

  return (
    <View className={`pt-4 ${isEmpty ? '' : 'pb-2.5'}`}>
      <Section
        title={onlineCount > 0 ? t('connect.nearbyWithCount', { total: onlineCount }) : t('connect.nearby')}
        trailing={status !== 'noWifi' && <SearchingIndicator />}
      >
        {/* Both stand-ins have the height of one row, so the recent devices below stay where they are. */}
        {isEmpty && status === 'searching' && <NearbySkeleton rowCount={sections.recent.length > 0 ? 1 : 3} />}
        {isEmpty && status !== 'searching' && <NearbyProblem problem={status} />}
      </Section>
    </View>
  );
}
