import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { SendProblem } from '@/domain/programs/sendChecks';
import { useReportSendProblems, type BlockedProgram } from './useReportSendProblems';

interface SendProgramsResult {
  /** The device now has what the phone has for these. */
  sentIds: string[];
  /** The operator cancelled these, or was told why the device cannot take them. */
  unsentIds: string[];
}

type SendPrograms = (programIds: string[], options?: { canOpenEditor?: boolean }) => Promise<SendProgramsResult>;

/**
 * Returns a function that sends programs one by one, and asks the operator about each conflict. It skips those that
 * are `synced`, so it is safe to repeat after it rejects. It shows no success message.
 */
export function useSendPrograms(): SendPrograms {
  const { t } = useTranslation();
  const { programs } = useWorkspace();
  const showDialog = useDialog();
  const reportSendProblems = useReportSendProblems();

  async function resolveConflict(programId: string, name: string): Promise<boolean> {
    const choice = await showDialog({
      title: t('programs.conflict.title', { name }),
      message: t('programs.conflict.message'),
      actions: [
        { value: 'both', label: t('programs.conflict.both') },
        { value: 'phone', label: t('programs.conflict.phone'), variant: 'secondary' },
        { value: 'device', label: t('programs.conflict.device'), variant: 'secondary' },
      ],
    });
    if (!choice) return false;
    const copyId = await programs.getState().resolveConflict(programId, choice);
    if (copyId) await sendPrograms([copyId]);
    return true;
  }

  async function confirmResend(programId: string, name: string): Promise<boolean> {
    const title = t('programs.deletedElsewhere.title', { name });
    const choice = await showDialog(
      programs.getState().programsById.has(programId)
        ? {
            title,
            message: t('programs.deletedElsewhere.message'),
            actions: [{ value: 'send', label: t('programs.deletedElsewhere.send') }],
          }
        : { title, actions: [], cancelLabel: t('common.ok') },
    );
    return choice !== null;
  }

  async function sendProgram(programId: string, name: string): Promise<'sent' | 'cancelled' | SendProblem> {
    if (programs.getState().programsById.get(programId)?.syncState === 'synced') return 'sent';
    const outcome = await programs.getState().sendProgram(programId);
    if (outcome.kind === 'sent') return 'sent';
    if (outcome.kind !== 'conflict' && outcome.kind !== 'deleted') return outcome;
    const shouldRetry = await (outcome.kind === 'conflict' ? resolveConflict : confirmResend)(programId, name);
    return shouldRetry ? sendProgram(programId, name) : 'cancelled';
  }

  const sendPrograms: SendPrograms = async (programIds, { canOpenEditor = false } = {}) => {
    const sentIds: string[] = [];
    const blockedPrograms: BlockedProgram[] = [];
    for (const id of programIds) {
      const name = programs.getState().programsById.get(id)?.name;
      if (name === undefined) continue;
      const result = await sendProgram(id, name);
      if (result === 'sent') sentIds.push(id);
      else if (result !== 'cancelled') blockedPrograms.push({ id, name, problem: result });
    }
    await reportSendProblems(blockedPrograms, canOpenEditor);
    return { sentIds, unsentIds: programIds.filter((id) => !sentIds.includes(id)) };
  };

  return sendPrograms;
}
