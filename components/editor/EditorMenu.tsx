import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameProgramSheet } from '@/components/programs/RenameProgramSheet';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useDialog } from '@/context/DialogContext';
import { useEditorState } from '@/context/EditorContext';
import { leaveScreen } from '@/hooks/leaveScreen';
import { useDeleteProgram } from '@/hooks/programs/useDeleteProgram';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useAction } from '@/hooks/useAction';

export function EditorMenu({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, name, canvasW, canvasH } = useEditorState((state) => state.program);
  const hasEdits = useEditorState((state) => state.hasEdits);
  const discardEdits = useEditorState((state) => state.discardEdits);
  const isOnDevice = usePrograms((state) => state.programsById.get(id)?.isOnDevice);
  const connection = useOptionalConnection();
  const showDialog = useDialog();
  const deleteProgram = useDeleteProgram();
  const { run } = useAction();
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmDiscard(): Promise<void> {
    const choice = await showDialog({
      title: t('editor.discard.title'),
      message: t('editor.discard.message', { name }),
      actions: [{ value: 'discard', label: t('editor.menu.discard'), variant: 'danger' }],
    });
    if (choice) discardEdits();
  }

  async function deleteAndLeave(): Promise<void> {
    if (await deleteProgram(id)) leaveScreen();
  }

  const items: MenuItem[] = [
    { label: t('editor.menu.rename'), icon: Pencil, onPress: () => setIsRenaming(true) },
    {
      label: t('editor.menu.discard'),
      icon: RotateCcw,
      disabledReason: hasEdits ? undefined : t('editor.menu.nothingToDiscard'),
      onPress: confirmDiscard,
    },
    {
      label: t('editor.menu.delete'),
      icon: Trash2,
      isDestructive: true,
      disabledReason: isOnDevice && !connection ? t('programs.menu.needsConnection') : undefined,
      onPress: () => run(deleteAndLeave),
    },
  ];

  return (
    <>
      <MenuSheet isOpen={isOpen} onClose={onClose} title={name} subtitle={`${canvasW} × ${canvasH}`} items={items} />
      <RenameProgramSheet isOpen={isRenaming} onClose={() => setIsRenaming(false)} programId={id} />
    </>
  );
}
