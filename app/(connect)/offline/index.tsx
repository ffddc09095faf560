import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { NewProgramButton } from '@/components/programs/NewProgramButton';
import { NewProgramSheet } from '@/components/programs/NewProgramSheet';
import { OfflineWorkspace } from '@/components/programs/OfflineWorkspace';
import { ProgramGroupList } from '@/components/programs/ProgramGroupList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { leaveScreen } from '@/hooks/leaveScreen';

export default function OfflineDevicesRoute(): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <OfflineWorkspace deviceId={null}>
      <Screen hasBottomInset>
        <Header title={t('programs.title')} subtitle={t('programs.offline.subtitle')} onBack={leaveScreen}>
          <NewProgramButton onPress={() => setIsCreating(true)} />
        </Header>
        <ScrollView contentContainerClassName="grow gap-3 p-4">
          <ProgramGroupList onCreate={() => setIsCreating(true)} />
        </ScrollView>
        <NewProgramSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
      </Screen>
    </OfflineWorkspace>
  );
}
