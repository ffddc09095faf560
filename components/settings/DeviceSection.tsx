import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { useConnection } from '@/context/ConnectionContext';
import { useFormat } from '@/context/FormatContext';
import { useStatus } from '@/hooks/device/useStatus';
import { ValueRow } from './ValueRow';

const NEARLY_FULL_FRACTION = 0.9;

export function DeviceSection(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const { device } = useConnection();
  const { freeBytes, totalBytes } = useStatus((status) => status.storage);
  const usedFraction = totalBytes > 0 ? 1 - freeBytes / totalBytes : 1;
  const rows = [
    { label: t('settings.device.name'), value: device.name },
    { label: t('settings.device.model'), value: device.model },
    { label: t('settings.device.firmware'), value: device.firmwareVersion },
    { label: t('settings.device.serial'), value: device.id },
    { label: t('settings.device.address'), value: `${device.ip}:${device.port}` },
  ];

  return (
    <Section title={t('settings.device.title')}>
      <Card>
        {rows.map((row) => (
          <Fragment key={row.label}>
            <ValueRow {...row} />
            <Divider />
          </Fragment>
        ))}
        <ValueRow
          label={t('settings.device.storage')}
          value={t('settings.device.storageFree', { free: formatBytes(freeBytes), total: formatBytes(totalBytes) })}
        />
        <View className="px-4 pb-4">
          <ProgressBar
            label={t('settings.device.storage')}
            fraction={usedFraction}
            color={usedFraction > NEARLY_FULL_FRACTION ? 'warning' : 'accent'}
          />
        </View>
      </Card>
    </Section>
  );
}
