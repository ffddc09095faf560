import ListChecks from 'lucide-react-native/icons/list-checks';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DeviceHeader } from '@/components/ui/DeviceHeader';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { IconButton } from '@/components/ui/IconButton';
import { useConnection } from '@/context/ConnectionContext';
import { useFormat } from '@/context/FormatContext';
import { useStatus } from '@/hooks/device/useStatus';

/** Below this width, at the default text size, a label on Upload would hide the free storage. */
const MIN_LABELED_WIDTH = 375;

interface MediaHeaderProps {
  onSelect: () => void;
  onUpload: () => void;
}

export function MediaHeader({ onSelect, onUpload }: MediaHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const freeBytes = useStatus((status) => status.storage.freeBytes);
  const hasItems = useStore(useConnection().media, (state) => state.itemsById.size > 0);

  return (
    <DeviceHeader title={t('media.title')} detail={t('media.freeStorage', { size: formatBytes(freeBytes) })}>
      {hasItems && <IconButton icon={ListChecks} variant="raised" label={t('media.select')} onPress={onSelect} />}
      <HeaderButton icon={Upload} label={t('media.upload')} onPress={onUpload} minLabeledWidth={MIN_LABELED_WIDTH} />
    </DeviceHeader>
  );
}
