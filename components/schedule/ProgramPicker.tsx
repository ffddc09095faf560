import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Program } from '@/domain/program';
import { createSearchMatcher } from '@/domain/textSearch';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { ProgramThumbnail } from '../programs/ProgramThumbnail';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { SheetContent } from '../ui/SheetContent';
import { Text } from '../ui/Text';

/** A longer list is searchable and virtualized. */
const MAX_PLAIN_LIST_LENGTH = 6;

interface ProgramPickerProps {
  selectedId: string;
  onChoose: (programId: string) => void;
}

export function ProgramPicker({ selectedId, onChoose }: ProgramPickerProps): ReactNode {
  const { t } = useTranslation();
  const programs = usePrograms((state) => state.programs);
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText);
    return programs.filter(({ name }) => matchesSearch(name));
  }, [programs, searchText]);

  const renderRow = (program: Program): ReactNode => (
    <ListRow
      title={program.name}
      subtitle={program.syncState === 'synced' ? undefined : t('schedule.picker.notSent')}
      isChecked={program.id === selectedId}
      leading={<ProgramThumbnail program={program} width={84} maxHeight={48} />}
      trailing={program.id === selectedId && <Icon icon={Check} tone="link" />}
      onPress={() => onChoose(program.id)}
    />
  );

  if (programs.length <= MAX_PLAIN_LIST_LENGTH) {
    return (
      <SheetContent title={t('schedule.picker.title')}>
        <View className="-mx-4">
          {programs.map((program) => (
            <View key={program.id}>{renderRow(program)}</View>
          ))}
        </View>
      </SheetContent>
    );
  }

  return (
    <SheetContent title={t('schedule.picker.title')} isFullHeight>
      <SearchField
        label={t('schedule.picker.search')}
        value={searchText}
        onChange={setSearchText}
        className="mx-4 mb-2"
      />
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <>{renderRow(item)}</>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text tone="secondary" className="p-6 text-center">
            {t('schedule.picker.noMatch')}
          </Text>
        }
      />
    </SheetContent>
  );
}
