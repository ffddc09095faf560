import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/FormatContext';
import { useRestoreDevice } from '@/hooks/schedule/useRestoreDevice';
import { Notice } from '../ui/Notice';

/** Offers to restore the device after a factory reset, until its media is back too. Otherwise it renders nothing. */
export function RestoreNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatNames } = useFormat();
  const { isRestoreNeeded, lostMediaNames, restoreDevice, isBusy } = useRestoreDevice();
  if (!isRestoreNeeded && !isBusy && lostMediaNames.length === 0) return null;

  const isOnlyMediaLost = !isRestoreNeeded && lostMediaNames.length > 0;
  const message = isOnlyMediaLost
    ? t('schedule.restore.mediaNotice', { names: formatNames(lostMediaNames) })
    : t('schedule.restore.notice');
  const action = { label: t('schedule.restore.action'), onPress: restoreDevice, isBusy };
  return <Notice tone="warning" icon={History} message={message} action={action} />;
}
