import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { getUniqueName } from '@/domain/programs/programName';
import type { StoredProgram } from '@/domain/programs/programRecord';
import { useDeleteProgram } from '@/hooks/programs/useDeleteProgram';
import { useProgramLimit } from '@/hooks/programs/useProgramLimit';
import { useOpenEditor } from '@/hooks/programs/useProgramRoutes';
import { useProgramSummary } from '@/hooks/programs/useProgramSummary';
import { useAction } from '@/hooks/useAction';
import { RenameProgramSheet } from './RenameProgramSheet';

/** A menu item whose row shows a spinner until `onPress` resolves. */
export type ProgramMenuItem = Omit<MenuItem, 'onPress'> & { onPress: () => Promise<void> | void };

interface ProgramMenuProps {
  program: StoredProgram;
  isOpen: boolean;
  onClose: () => void;
  /** The actions that need a connection. They come first. */
  deviceItems: ProgramMenuItem[];
  onBusyChange: (programId: string, isBusy: boolean) => void;
}

export function ProgramMenu({ program, isOpen, onClose, deviceItems, onBusyChange }: ProgramMenuProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { programs } = useWorkspace();
  const isConnected = useOptionalConnection() !== null;
  const showToast = useToast();
  const openEditor = useOpenEditor();
  const deleteProgram = useDeleteProgram();
  const checkLimit = useProgramLimit();
  const summary = useProgramSummary(program);
  const { run } = useAction();
  const [isRenaming, setIsRenaming] = useState(false);

  async function duplicateProgram(): Promise<void> {
    if (!checkLimit()) return;
    const copy = { ...program, id: createId(), name: getUniqueName(program.name, programs.getState().programs) };
    await run(async () => {
      await programs.getState().saveProgram(copy);
      showToast({ tone: 'success', title: t('programs.duplicated', { name: copy.name }) });
    });
  }

  async function runItem({ onPress }: ProgramMenuItem): Promise<void> {
    onBusyChange(program.id, true);
    await onPress();
    onBusyChange(program.id, false);
  }

  const items: ProgramMenuItem[] = [
    ...deviceItems,
    { label: t('programs.menu.edit'), icon: Pencil, onPress: () => openEditor(program.id) },
    { label: t('programs.menu.rename'), icon: TextCursorInput, onPress: () => setIsRenaming(true) },
    { label: t('programs.menu.duplicate'), icon: Copy, onPress: duplicateProgram },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      disabledReason: program.isOnDevice && !isConnected ? t('programs.menu.needsConnection') : undefined,
      onPress: () => run(() => deleteProgram(program.id)),
    },
  ];

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={program.name}
        subtitle={summary}
        items={items.map((item) => ({ ...item, onPress: () => void runItem(item) }))}
      />
      <RenameProgramSheet programId={program.id} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}
