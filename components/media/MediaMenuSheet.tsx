import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { MediaItem } from '@/domain/media';

interface MediaMenuSheetProps {
  /** `null` closes the sheet. */
  item: MediaItem | null;
  onClose: () => void;
  onSelect: (item: MediaItem) => void;
  onDelete: (item: MediaItem) => void;
}

export function MediaMenuSheet({ item, onClose, onSelect, onDelete }: MediaMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const actions = item && [
    { label: t('media.select'), icon: ListChecks, onPress: () => onSelect(item) },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: () => onDelete(item) },
  ];

  return <MenuSheet isOpen={item !== null} onClose={onClose} title={item?.name ?? ''} items={actions ?? []} />;
}
