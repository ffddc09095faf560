import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewProgramButton } from '@/components/programs/NewProgramButton';
import { NewProgramSheet } from '@/components/programs/NewProgramSheet';
import { ProgramList } from '@/components/programs/ProgramList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useWorkspace } from '@/context/WorkspaceContext';
import { leaveScreen } from '@/hooks/leaveScreen';
import { useDeviceName } from '@/hooks/programs/useDeviceName';
import { usePrograms } from '@/hooks/programs/usePrograms';

export default function OfflineProgramsRoute(): ReactNode {
  const { t } = useTranslation();
  const deviceName = useDeviceName(useWorkspace().deviceId);
  const resolution = usePrograms(({ deviceSummary }) => deviceSummary?.resolution);
  const [isCreating, setIsCreating] = useState(false);
  const subtitleParts = [t('programs.offline.notConnected'), ...(resolution ? [t('programs.size', resolution)] : [])];

  return (
    <Screen hasBottomInset>
      <Header title={deviceName} subtitle={subtitleParts.join(' · ')} statusTone="muted" onBack={leaveScreen}>
        <NewProgramButton onPress={() => setIsCreating(true)} />
      </Header>
      <ProgramList onCreate={() => setIsCreating(true)} />
      <NewProgramSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}
