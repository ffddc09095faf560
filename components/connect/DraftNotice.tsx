import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useAppStores } from '@/context/AppStoresContext';
import { openOfflinePrograms } from './openOfflinePrograms';

/** A lost connection closes the editor, so this says where the unsaved edits are. */
export function DraftNotice({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useStore(useAppStores().getWorkspace(deviceId).drafts, (state) => state.draftsById.size);
  if (count === 0) return null;

  const action = { label: t('connect.loss.keepEditing'), onPress: () => openOfflinePrograms(deviceId) };
  return <Notice tone="link" icon={Pencil} message={t('connect.loss.drafts', { count })} action={action} />;
}
