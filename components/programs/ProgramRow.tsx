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
import { useOpenEditor } from '@/hooks/useProgramRoutes';
import { usePrograms } from '@/hooks/usePrograms';
import { useProgramSummary } from '@/hooks/useProgramSummary';
import { ProgramBadges } from './ProgramBadges';
import { ProgramThumbnail } from './ProgramThumbnail';
import { useThumbnailSize } from './useThumbnailSize';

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
  const thumbnailSize = useThumbnailSize();
  const resolution = usePrograms(({ deviceSummary }) => deviceSummary?.resolution);
  const hasDraft = useStore(useWorkspace().drafts, ({ draftsById }) => draftsById.has(program.id));
  const badges = listProgramBadges(program, { ...deviceFacts, resolution, hasDraft });

  return (
    <Card testID={`program-row-${program.id}`} className="mx-1.5 mb-3 grow flex-row items-center">
      <Pressable
        role="button"
        onPress={() => openEditor(program.id)}
        onLongPress={() => onOpenMenu(program)}
        className="flex-1 flex-row items-center gap-3 self-stretch py-2.5 pl-2.5 active:opacity-70"
      >
        {/* The key keeps a recycled row from reusing another program's layers. */}
        <ProgramThumbnail key={program.id} program={program} {...thumbnailSize} />
        <View className="-mr-2 flex-1">
          <Text variant="strong" numberOfLines={2}>
            {program.name}
          </Text>
          <Text variant="detail" tone="secondary">
            {summary}
          </Text>
          <ProgramBadges badges={badges} canvasSize={getCanvasSize(program)} />
        </View>
      </Pressable>
      <IconButton
        icon={EllipsisVertical}
        tone="secondary"
        label={t('programs.menu.open', { name: program.name })}
        isBusy={isBusy}
        onPress={() => onOpenMenu(program)}
        className="-mr-1"
      />
    </Card>
  );
});
