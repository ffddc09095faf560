import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { ProgramThumbnail } from '../programs/ProgramThumbnail';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ProgramPicker } from './ProgramPicker';

interface ProgramFieldProps {
  programId: string;
  onChange: (programId: string) => void;
}

export function ProgramField({ programId, onChange }: ProgramFieldProps): ReactNode {
  const { t } = useTranslation();
  const program = usePrograms((state) => state.programsById.get(programId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = program?.name ?? t('schedule.picker.title');

  function chooseProgram(chosenId: string): void {
    setIsPickerOpen(false);
    onChange(chosenId);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('schedule.form.program')}, ${name}`}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-14 flex-row items-center gap-3 rounded-field border border-outline bg-background p-2 pr-3 active:opacity-70"
      >
        {program && <ProgramThumbnail program={program} width={68} maxHeight={40} />}
        <View className="flex-1">
          <Text variant="caption" tone="secondary">
            {t('schedule.form.program')}
          </Text>
          <Text variant="button" numberOfLines={1}>
            {name}
          </Text>
        </View>
        <Icon icon={ChevronDown} tone="secondary" />
      </Pressable>
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <ProgramPicker selectedId={programId} onChoose={chooseProgram} />
      </Sheet>
    </>
  );
}
