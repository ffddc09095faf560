import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import Monitor from 'lucide-react-native/icons/monitor';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Spinner } from '@/components/ui/Spinner';
import { StatusDot } from '@/components/ui/StatusDot';
import { Text } from '@/components/ui/Text';
import type { Device } from '@/domain/device';
import { getDeviceName } from '@/domain/network/deviceList';
import { openOfflinePrograms } from './openOfflinePrograms';
import { useLastSeenText } from './useLastSeenText';

interface DeviceRowProps {
  device: Device;
  isOnline: boolean;
  isConnecting: boolean;
  /** The rows of a section together draw one card. */
  isFirst: boolean;
  isLast: boolean;
  onConnect: (device: Device) => void;
  onCancel: () => void;
  /** Given for an offline device that the phone remembers. */
  onOpenMenu?: (device: Device) => void;
}

export const DeviceRow = memo(function DeviceRow(props: DeviceRowProps): ReactNode {
  const { device, isOnline, isConnecting, isFirst, isLast, onConnect, onCancel, onOpenMenu } = props;
  const { t } = useTranslation();
  const lastSeenText = useLastSeenText(isOnline ? null : device.lastSeenAt);
  const name = getDeviceName(device);
  const detail = isConnecting ? t('connect.row.connecting') : (lastSeenText ?? `${device.model} · ${device.ip}`);
  const labelParts = [
    name,
    isOnline && t('connect.row.online'),
    detail,
    device.needsPassword && t('connect.row.locked'),
  ];
  const hasAction = isConnecting || onOpenMenu !== undefined;

  return (
    <View
      className={`flex-row flex-wrap items-center overflow-hidden border-x border-b border-border bg-card ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      <Pressable
        testID={`device-row-${device.id}`}
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-busy={isConnecting}
        disabled={isConnecting}
        onPress={() => onConnect(device)}
        className={`min-h-[72px] flex-1 flex-row items-center gap-3 py-3 pl-3.5 ${hasAction ? 'active:opacity-70' : 'pr-3 active:bg-raised'}`}
      >
        {isConnecting ? (
          <View className="h-11 w-11 items-center justify-center rounded-field bg-accent/15">
            <Spinner />
          </View>
        ) : (
          <IconTile icon={Monitor} tone={isOnline ? 'link' : 'secondary'} />
        )}
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={2} className="shrink">
              {name}
            </Text>
            <StatusDot tone={isOnline ? 'success' : 'muted'} />
          </View>
          <Text variant="detail" tone={isConnecting ? 'link' : 'secondary'} numberOfLines={2}>
            {detail}
          </Text>
        </View>
        {device.needsPassword && !isConnecting && <Icon icon={Lock} size={16} tone="secondary" />}
        {!hasAction && <Icon icon={ChevronRight} tone="secondary" />}
      </Pressable>
      {isConnecting && <Button variant="link" label={t('common.cancel')} onPress={onCancel} className="mr-2" />}
      {!isConnecting && onOpenMenu && (
        <IconButton
          icon={EllipsisVertical}
          tone="secondary"
          label={t('connect.row.options', { device: name })}
          onPress={() => onOpenMenu(device)}
        />
      )}
      {onOpenMenu && (
        <View className="-mt-2.5 w-full items-start pb-1 pl-[62px]">
          <Button variant="link" label={t('connect.row.editPrograms')} onPress={() => openOfflinePrograms(device.id)} />
        </View>
      )}
    </View>
  );
});
