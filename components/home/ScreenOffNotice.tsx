import PowerOff from 'lucide-react-native/icons/power-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useConnection } from '@/context/ConnectionContext';
import { getDarkReason } from '@/domain/screenLight';
import { useStatus } from '@/hooks/device/useStatus';
import { useAction } from '@/hooks/useAction';
import { turnScreenOn } from '@/stores/session/screenCommands';

/** Renders nothing while the screen is lit. */
export function ScreenOffNotice(): ReactNode {
  const { t } = useTranslation();
  const { status } = useConnection();
  const { run, isBusy } = useAction();
  const darkReason = useStatus(getDarkReason);
  if (!darkReason) return null;

  const action = { label: t('home.dark.action'), isBusy, onPress: () => run(() => turnScreenOn(status)) };
  return <Notice tone="warning" icon={PowerOff} message={t(`home.dark.${darkReason}`)} action={action} />;
}
