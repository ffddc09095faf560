import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useStore } from 'zustand';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAppStores } from '@/context/AppStoresContext';
import type { Device } from '@/domain/device';
import { filterDevices } from '@/domain/network/deviceList';
import { getRequestedId } from '@/stores/connect/signInStore';
import { EditOfflineLink, TroubleshootingLink } from './ConnectLinks';
import { DeviceRow } from './DeviceRow';
import { LossNotice } from './LossNotice';
import { NearbyHeader } from './NearbyHeader';
import { NoDevicesPage } from './NoDevicesPage';
import { RecentDeviceMenu } from './RecentDeviceMenu';
import { useListSnapshot } from './useListSnapshot';

const SEARCH_THRESHOLD_COUNT = 8;

export function DeviceList(): ReactNode {
  const { t } = useTranslation();
  const { signIn, recentDevices, connectToDevice } = useAppStores().connect;
  const { sections, status, touchHandlers } = useListSnapshot();
  const rememberedDevices = useStore(recentDevices, (state) => state.devices);
  const connectingId = useStore(signIn, ({ isBusy, request }) => (isBusy ? getRequestedId(request) : undefined));
  const [query, setQuery] = useState('');
  const [menuDevice, setMenuDevice] = useState<Device | null>(null);

  const deviceCount = sections.nearby.length + sections.recent.length;
  if (deviceCount === 0 && status !== 'searching') return <NoDevicesPage problem={status} />;

  const isSearchable = deviceCount > SEARCH_THRESHOLD_COUNT || query !== '';
  const { nearby, recent } = filterDevices(sections, query);
  const listSections = [
    { key: 'nearby', data: nearby },
    { key: 'recent', data: recent },
  ];

  function renderSectionHeader(key: string | undefined): ReactNode {
    if (key === 'nearby') return <NearbyHeader sections={sections} status={status} />;
    return (
      recent.length > 0 && (
        <View className="pb-2.5 pt-6">
          <Section title={t('connect.recent')} />
        </View>
      )
    );
  }

  return (
    <View className="flex-1">
      {isSearchable && (
        <SearchField label={t('connect.searchLabel')} value={query} onChange={setQuery} className="mx-4 mb-1 mt-3" />
      )}
      <SectionList
        {...touchHandlers}
        sections={listSections}
        keyExtractor={({ device }) => device.id}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16 }}
        renderSectionHeader={({ section }) => <>{renderSectionHeader(section.key)}</>}
        renderItem={({ item: { device, isOnline }, index, section }) => (
          <DeviceRow
            device={device}
            isOnline={isOnline}
            isConnecting={device.id === connectingId}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onConnect={connectToDevice}
            onCancel={signIn.getState().cancel}
            onOpenMenu={!isOnline && rememberedDevices.some(({ id }) => id === device.id) ? setMenuDevice : undefined}
          />
        )}
        ListHeaderComponent={LossNotice}
        ListFooterComponent={
          <View className="items-center py-3">
            {query !== '' && nearby.length + recent.length === 0 && (
              <Text tone="secondary" className="py-6 text-center">
                {t('connect.noMatches', { query })}
              </Text>
            )}
            <EditOfflineLink />
            <TroubleshootingLink />
          </View>
        }
      />
      <RecentDeviceMenu device={menuDevice} onClose={() => setMenuDevice(null)} />
    </View>
  );
}
