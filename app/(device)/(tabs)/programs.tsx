import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyProgramButton, CopyProgramSheet } from '@/components/programs/CopyProgramSheet';
import { DeviceProgramList } from '@/components/programs/DeviceProgramList';
import { NewProgramButton } from '@/components/programs/NewProgramButton';
import { NewProgramSheet } from '@/components/programs/NewProgramSheet';
import { DeviceHeader } from '@/components/ui/DeviceHeader';
import { Screen } from '@/components/ui/Screen';
import { useStatus } from '@/hooks/device/useStatus';

export default function ProgramsRoute(): ReactNode {
  const { t } = useTranslation();
  const resolution = useStatus((status) => status.resolution);
  const [openSheet, setOpenSheet] = useState<'new' | 'copy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen>
      <DeviceHeader title={t('programs.title')} detail={t('programs.size', resolution)}>
        <NewProgramButton onPress={() => setOpenSheet('new')} />
      </DeviceHeader>
      <DeviceProgramList onCreate={() => setOpenSheet('new')} />
      <NewProgramSheet isOpen={openSheet === 'new'} onClose={closeSheet}>
        <CopyProgramButton onPress={() => setOpenSheet('copy')} />
      </NewProgramSheet>
      <CopyProgramSheet isOpen={openSheet === 'copy'} onClose={closeSheet} />
    </Screen>
  );
}
