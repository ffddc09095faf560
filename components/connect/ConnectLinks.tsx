import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAppStores } from '@/context/AppStoresContext';
import { TroubleshootingCard } from './TroubleshootingCard';

export function EditOfflineLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button variant="link" icon={Pencil} label={t('connect.editOffline')} onPress={() => router.navigate('/offline')} />
  );
}

export function TroubleshootingLink(): ReactNode {
  const { t } = useTranslation();
  const { discovery } = useAppStores().connect;
  const [isOpen, setIsOpen] = useState(false);

  function retrySearch(): void {
    setIsOpen(false);
    discovery.getState().searchAgain();
  }

  return (
    <>
      <Button
        variant="link"
        icon={CircleQuestionMark}
        label={t('connect.help.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetContent
          title={t('connect.help.title')}
          subtitle={t('connect.noDevices.message')}
          footer={<Button icon={RefreshCw} label={t('common.retry')} onPress={retrySearch} />}
        >
          <TroubleshootingCard />
        </SheetContent>
      </Sheet>
    </>
  );
}
