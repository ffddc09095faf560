import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/context/WorkspaceContext';
import { listProgramBadges, type DeviceFacts } from '@/domain/programs/programBadges';
import { getCanvasSize, type StoredProgram } from '@/domain/programs/programRecord';
import { useOpenEditor } from '@/hooks/programs/useProgramRoutes';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useProgramSummary } from '@/hooks/programs/useProgramSummary';
import { ProgramBadges } from './ProgramBadges';
import { ProgramThumbnail } from './ProgramThumbnail';
import { useRowLayout } from './useRowLayout';

interface ProgramRowProps extends DeviceFacts {
  program: StoredProgram;
  isBusy: boolean;
  onOpenMenu: (program: StoredProgram) => void;
}

export const ProgramRow = memo(function ProgramRow({
  program,
  isBusy,
  onOpenMenu,
  ...deviceFacts
}: ProgramRowProps): ReactNode {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const summary = useProgramSummary(program);
  const { isStacked, ...thumbnailSize } = useRowLayout(program);
  const resolution = usePrograms(({ deviceSummary }) => deviceSummary?.resolution);
  const hasDraft = useStore(useWorkspace().drafts, ({ draftsById }) => draftsById.has(program.id));
  const badges = listProgramBadges(program, { ...deviceFacts, resolution, hasDraft });

  return (
    <Card testID={`program-row-${program.id}`} className="mx-1.5 mb-3 grow">
      <Pressable
        role="button"
        onPress={() => openEditor(program.id)}
        onLongPress={() => onOpenMenu(program)}
        className={`grow p-2.5 active:opacity-70 ${isStacked ? 'gap-2' : 'flex-row items-center gap-3'}`}
      >
        {/* The key keeps a recycled row from reusing another program's layers. */}
        <ProgramThumbnail key={program.id} program={program} {...thumbnailSize} />
        <View className={`pr-6 ${isStacked ? 'pl-1' : 'flex-1'}`}>
          <Text variant="strong" numberOfLines={2}>
            {program.name}
          </Text>
          <Text variant="detail" tone="secondary">
            {summary}
          </Text>
          <ProgramBadges badges={badges} canvasSize={getCanvasSize(program)} />
        </View>
      </Pressable>
      <View
        className="absolute bottom-0 right-0 justify-center"
        style={{ top: isStacked ? thumbnailSize.maxHeight : 0 }}
      >
        <IconButton
          icon={EllipsisVertical}
          tone="secondary"
          label={t('programs.menu.open', { name: program.name })}
          isBusy={isBusy}
          onPress={() => onOpenMenu(program)}
        />
      </View>
    </Card>
  );
});
