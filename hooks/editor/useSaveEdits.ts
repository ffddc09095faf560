import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useDialog } from '@/context/DialogContext';
import { useEditorStore } from '@/context/EditorContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Layer } from '@/domain/layer';
import { getOnScreenProgramId } from '@/domain/programs/onScreen';
import { playSuccessHaptic } from '../haptics';
import { useSendPrograms } from '../programs/useSendPrograms';
import { useAction } from '../useAction';

export type PlayProgram = (program: { id: string; name: string }) => void;

/**
 * Saves on the phone first, then sends to the connected device. A conflict is put to the operator before either.
 * The result offers `playProgram` for a program that is not on the screen.
 */
export function useSaveEdits(playProgram?: PlayProgram): { saveEdits: () => void; isBusy: boolean } {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { programs } = useWorkspace();
  const editor = useEditorStore();
  const connection = useOptionalConnection();
  const showDialog = useDialog();
  const showToast = useToast();
  const sendPrograms = useSendPrograms();
  const { run, isBusy } = useAction();

  function askConflictChoice(name: string): Promise<'both' | 'mine' | 'stored' | null> {
    return showDialog({
      title: t('editor.conflict.title', { name }),
      message: t('editor.conflict.message'),
      actions: [
        { value: 'both', label: t('editor.conflict.both') },
        { value: 'mine', label: t('editor.conflict.mine'), variant: 'secondary' },
        { value: 'stored', label: t('editor.conflict.stored'), variant: 'secondary' },
      ],
    });
  }

  /** Resolves to the program that holds the edits, or to `null` if none does. */
  async function saveOnPhone(): Promise<{ id: string; description?: string } | null> {
    const state = editor.getState();
    const choice = state.hasConflict ? await askConflictChoice(state.program.name) : 'mine';
    if (choice === 'mine') {
      await state.saveEdits();
      return { id: state.program.id };
    }
    if (choice === 'both') {
      const id = createId();
      return { id, description: t('editor.conflict.savedAsCopy', { name: await state.saveEditsAsCopy(id) }) };
    }
    if (choice === 'stored') state.discardEdits();
    return null;
  }

  async function saveAndSend(): Promise<void> {
    const saved = await saveOnPhone();
    if (!saved) return;
    const { id, description } = saved;
    if (!connection) return showToast({ tone: 'success', title: t('editor.save.savedOnPhone'), description });

    // Sending is an action of its own, so that its Retry does not save later edits.
    await run(async () => {
      const getStoredLayers = (): Layer[] | undefined => programs.getState().programsById.get(id)?.layers;
      const savedLayers = getStoredLayers();
      const { sentIds } = await sendPrograms([id]);
      const hasKeptDeviceVersion = !isEqual(getStoredLayers(), savedLayers);
      if (sentIds.length === 0 || hasKeptDeviceVersion) return;
      playSuccessHaptic();
      const { device, status, signal } = connection;
      const { name } = editor.getState().program;
      const canPlay = playProgram !== undefined && getOnScreenProgramId(status.getState().status) !== id;
      const action = canPlay ? { label: t('programs.menu.play'), onPress: () => playProgram({ id, name }) } : undefined;
      showToast({
        tone: 'success',
        title: t('editor.save.sent', { device: device.name }),
        description,
        action,
        signal,
      });
    });
  }

  return { saveEdits: () => void run(saveAndSend), isBusy };
}
