import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStatus } from '@/hooks/useStatus';

/** Leads back to the list that is playing, and renders nothing when none is. `onEdit` receives its current item. */
export function PlayingListButton({ onEdit }: { onEdit: (mediaId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const source = useStatus((status) => status.playback.source);
  if (source.kind !== 'media' || source.request.mode !== 'list') return null;

  const { mediaIds } = source.request;
  const currentId = mediaIds[source.currentIndex];
  if (currentId === undefined) return null;

  return (
    <Pressable
      role="button"
      onPress={() => onEdit(currentId)}
      className="mx-1.5 mb-3 min-h-11 flex-row items-center gap-2.5 rounded-field border border-accent/30 bg-accent/10 px-3 py-2 active:opacity-70"
    >
      <Icon icon={Repeat} size={18} tone="link" />
      <Text variant="detail" isTabular className="flex-1">
        {t('media.play.listPlaying', { position: source.currentIndex + 1, total: mediaIds.length })}
      </Text>
      <Text variant="detailStrong" tone="link">
        {t('media.play.editList')}
      </Text>
    </Pressable>
  );
}
