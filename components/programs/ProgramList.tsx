import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import type { DeviceFacts } from '@/domain/programs/programBadges';
import type { StoredProgram } from '@/domain/programs/programRecord';
import { createSearchMatcher } from '@/domain/textSearch';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { FetchProgress } from './FetchProgress';
import { LoadNotices } from './LoadNotices';
import { ProgramListPlaceholder } from './ProgramListPlaceholder';
import { ProgramMenu, type ProgramMenuItem } from './ProgramMenu';
import { ProgramRow } from './ProgramRow';
import { useColumnCount } from './useRowLayout';

/** A shorter list needs no search field. */
const MIN_SEARCHABLE_COUNT = 7;

interface ProgramListProps extends Partial<DeviceFacts> {
  onCreate: () => void;
  getDeviceMenuItems?: (program: StoredProgram) => ProgramMenuItem[];
  refreshControl?: ReactElement<RefreshControlProps>;
  notices?: ReactNode;
}

/** The programs of the enclosing workspace. The optional props come from a connection. */
export function ProgramList(props: ProgramListProps): ReactNode {
  const { onCreate, getDeviceMenuItems, refreshControl, notices, onScreenId = null, mediaById = null } = props;
  const { t } = useTranslation();
  const columnCount = useColumnCount();
  const programs = usePrograms((state) => state.programs);
  const [searchText, setSearchText] = useState('');
  const [busyIds, setBusyIds] = useState<string[]>([]);
  const [menu, setMenu] = useState<{ program: StoredProgram; isOpen: boolean } | null>(null);
  const openMenu = useCallback((program: StoredProgram) => setMenu({ program, isOpen: true }), []);
  const menuProgram = usePrograms(({ programsById }) => menu && (programsById.get(menu.program.id) ?? menu.program));

  const matches = useMemo(() => {
    const matchesName = createSearchMatcher(searchText);
    return programs.filter(({ name }) => matchesName(name));
  }, [programs, searchText]);

  const header = (
    <View className="gap-3 px-1.5 pb-3">
      {/* The gap after this view is the margin above the first notice, and collapses when there is none. */}
      <View />
      <LoadNotices />
      {notices}
      {(programs.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField label={t('programs.search')} value={searchText} onChange={setSearchText} />
      )}
      {programs.length > 0 && <FetchProgress />}
    </View>
  );

  return (
    <>
      {programs.length === 0 ? (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.content, styles.placeholder]}>
          {header}
          <View className="grow px-1.5">
            <ProgramListPlaceholder onCreate={onCreate} />
          </View>
        </ScrollView>
      ) : (
        <FlashList
          testID="program-list"
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ProgramRow
              program={item}
              onScreenId={onScreenId}
              mediaById={mediaById}
              isBusy={busyIds.includes(item.id)}
              onOpenMenu={openMenu}
            />
          )}
          numColumns={columnCount}
          // The default follows the first visible row, which would hide a program that is added above it.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState icon={SearchX} title={t('programs.noMatch.title')} message={t('programs.noMatch.message')} />
          }
        />
      )}
      {menu && menuProgram && (
        <ProgramMenu
          program={menuProgram}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          deviceItems={getDeviceMenuItems?.(menuProgram) ?? []}
          onBusyChange={(programId, isBusy) =>
            setBusyIds((ids) => (isBusy ? [...ids, programId] : ids.filter((id) => id !== programId)))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Each row's own margin completes the 16-point page margin.
  content: { paddingHorizontal: 10, paddingTop: 4 },
  placeholder: { flexGrow: 1 },
});
