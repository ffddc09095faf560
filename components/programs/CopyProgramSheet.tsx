import { FlashList } from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/context/WorkspaceContext';
import { getCanvasSize, type StoredProgram } from '@/domain/programs/programRecord';
import { createSearchMatcher } from '@/domain/textSearch';
import { useStatus } from '@/hooks/device/useStatus';
import { useDeviceName } from '@/hooks/programs/useDeviceName';
import { useDeviceProgramActions } from '@/hooks/programs/useDeviceProgramActions';
import { useProgramGroups } from '@/hooks/programs/useProgramGroups';
import { ProgramThumbnail } from './ProgramThumbnail';

function useOtherDevicePrograms(): StoredProgram[] {
  const { deviceId } = useWorkspace();
  const { groups } = useProgramGroups();
  return (groups ?? []).flatMap((group) => (group.deviceId === deviceId ? [] : group.programs));
}

function SourceRow({ program, onPress }: { program: StoredProgram; onPress: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow
      title={program.name}
      subtitle={`${useDeviceName(program.deviceId)} · ${t('programs.size', getCanvasSize(program))}`}
      leading={<ProgramThumbnail key={program.id} program={program} width={88} maxHeight={50} />}
      trailing={<Icon icon={Copy} tone="link" />}
      onPress={onPress}
    />
  );
}

function SourceList({ onChoose }: { onChoose: (program: StoredProgram) => void }): ReactNode {
  const { t } = useTranslation();
  const resolution = useStatus((status) => status.resolution);
  const [searchText, setSearchText] = useState('');
  const matchesName = createSearchMatcher(searchText);
  const matches = useOtherDevicePrograms().filter(({ name }) => matchesName(name));

  return (
    <SheetContent
      isFullHeight
      title={t('programs.copy.title')}
      subtitle={t('programs.copy.subtitle', { size: t('programs.size', resolution) })}
    >
      <SearchField label={t('programs.search')} value={searchText} onChange={setSearchText} className="mx-4 my-1" />
      {matches.length === 0 && searchText !== '' && (
        <Text tone="secondary" className="p-6 text-center">
          {t('programs.noMatch.title')}
        </Text>
      )}
      <FlashList
        data={matches}
        keyExtractor={({ deviceId, id }) => `${deviceId}/${id}`}
        renderItem={({ item }) => <SourceRow program={item} onPress={() => onChoose(item)} />}
        keyboardShouldPersistTaps="handled"
      />
    </SheetContent>
  );
}

/** Renders nothing unless the phone holds programs of another device. */
export function CopyProgramButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  if (useOtherDevicePrograms().length === 0) return null;
  return <Button variant="link" icon={Copy} label={t('programs.copy.title')} onPress={onPress} />;
}

export function CopyProgramSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { copyToDevice } = useDeviceProgramActions();

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SourceList
        onChoose={(program) => {
          onClose();
          void copyToDevice(program);
        }}
      />
    </Sheet>
  );
}
