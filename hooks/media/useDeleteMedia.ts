import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasReplyCode } from '@/api/errors';
import { useConnection } from '@/context/ConnectionContext';
import { useDialog } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { MediaItem } from '@/domain/media';
import { planMediaDeletion, type DeletionPlan } from '@/domain/mediaUsage';
import { useAction } from '../useAction';

interface DeleteMedia {
  /** Asks, then deletes those of `items` that no program uses. */
  requestDeletion: (items: MediaItem[]) => Promise<void>;
  /** The items that are being deleted. */
  pendingItems: MediaItem[];
}

export function useDeleteMedia(onDeleted: () => void): DeleteMedia {
  const { t } = useTranslation();
  const { formatBytes, formatNames } = useFormat();
  const { device, media, status, signal } = useConnection();
  const { programs, drafts } = useWorkspace();
  const showDialog = useDialog();
  const showToast = useToast();
  const { run, isBusy } = useAction();
  const [confirmedItems, setConfirmedItems] = useState<MediaItem[]>([]);

  const planDeletion = (items: MediaItem[]): DeletionPlan =>
    planMediaDeletion(items, programs.getState().programs, drafts.getState().draftsById);

  const getItemValues = (items: MediaItem[]): { count: number; names: string } => ({
    count: items.length,
    names: formatNames(items.map(({ name }) => name)),
  });

  function showUsage({ usedItems, programNames }: DeletionPlan): void {
    void showDialog({
      title: t('media.delete.inUseTitle', getItemValues(usedItems)),
      message: t('media.delete.inUseMessage', { count: usedItems.length, programs: formatNames(programNames) }),
      actions: [],
      cancelLabel: t('common.ok'),
    });
  }

  async function confirmDeletion({ deletableItems, usedItems, programNames }: DeletionPlan): Promise<boolean> {
    const { source } = status.getState().status.playback;
    const playingItems = deletableItems.filter(
      ({ id }) => source.kind === 'media' && source.request.mediaIds.includes(id),
    );
    const size = formatBytes(deletableItems.reduce((total, { bytes }) => total + bytes, 0));
    const paragraphs = [
      t('media.delete.message', { size, device: device.name }),
      playingItems.length > 0 && t('media.delete.playing', getItemValues(playingItems)),
      usedItems.length > 0 &&
        t('media.delete.kept', { ...getItemValues(usedItems), programs: formatNames(programNames) }),
    ];
    const choice = await showDialog({
      title: t(
        deletableItems.length === 1 ? 'media.delete.titleNamed' : 'media.delete.title',
        getItemValues(deletableItems),
      ),
      message: paragraphs.filter(Boolean).join('\n\n'),
      actions: [{ value: 'delete', label: t('common.delete'), variant: 'danger' }],
    });
    return choice === 'delete';
  }

  async function deleteItems(items: MediaItem[]): Promise<void> {
    setConfirmedItems(items);
    try {
      for (const { id } of items) await media.getState().deleteItem(id);
    } catch (error) {
      if (!hasReplyCode(error, 'mediaInUse')) throw error;
      // Another phone has just saved a program that this one has not read yet.
      await programs.getState().reload();
      const plan = planDeletion(items);
      if (plan.usedItems.length === 0) throw error;
      return showUsage(plan);
    }
    const title = t(items.length === 1 ? 'media.delete.doneNamed' : 'media.delete.done', getItemValues(items));
    showToast({ tone: 'success', title, signal });
    onDeleted();
  }

  return {
    pendingItems: isBusy ? confirmedItems : [],
    requestDeletion: async (items) => {
      const plan = planDeletion(items);
      if (plan.deletableItems.length === 0) return showUsage(plan);
      if (await confirmDeletion(plan)) await run(() => deleteItems(plan.deletableItems));
    },
  };
}
