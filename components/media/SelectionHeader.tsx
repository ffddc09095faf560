import { useIsFocused } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useConnection } from '@/context/ConnectionContext';
import { useBackHandler } from '@/hooks/useBackHandler';

interface SelectionHeaderProps {
  selectedCount: number;
  isDeleting: boolean;
  onPlay: () => void;
  onDelete: () => void;
  /** Also called for Android's Back. */
  onCancel: () => void;
}

export function SelectionHeader({
  selectedCount,
  isDeleting,
  onPlay,
  onDelete,
  onCancel,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useConnection();
  const isEmpty = selectedCount === 0;
  useBackHandler(useIsFocused(), onCancel);

  return (
    <Header
      title={isEmpty ? t('media.selection.prompt') : t('media.selection.title', { count: selectedCount })}
      subtitle={isEmpty ? t('media.selection.hint') : device.name}
      leading={<IconButton icon={X} label={t('media.selection.cancel')} onPress={onCancel} className="-ml-3 -mr-2" />}
    >
      <IconButton
        icon={Trash}
        variant="raised"
        tone="error"
        label={t('media.selection.delete')}
        isDisabled={isEmpty}
        isBusy={isDeleting}
        onPress={onDelete}
      />
      <IconButton
        icon={Play}
        isIconFilled
        variant="primary"
        label={t('media.selection.play')}
        isDisabled={isEmpty || isDeleting}
        onPress={onPlay}
      />
    </Header>
  );
}
