import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { SendProblem } from '@/domain/programs/sendChecks';
import { useOpenEditor } from './useProgramRoutes';

const MAX_DESCRIBED_COUNT = 3;

export interface BlockedProgram {
  id: string;
  name: string;
  problem: SendProblem;
}

/** Returns a function that explains, in one dialog, why the device cannot take some programs. */
export function useReportSendProblems(): (blockedPrograms: BlockedProgram[], canOpenEditor: boolean) => Promise<void> {
  const { t } = useTranslation();
  const { formatNames } = useFormat();
  const { programs } = useWorkspace();
  const showDialog = useDialog();
  const openEditor = useOpenEditor();

  function describeProblem({ name, problem }: BlockedProgram): string {
    if (problem.kind === 'tooManyVideoLayers') {
      return t('programs.problem.tooManyVideoLayers', { name, count: problem.maxVideoLayers });
    }
    const { deviceSummary } = programs.getState();
    const mediaNames = problem.mediaIds.flatMap((mediaId) => deviceSummary?.mediaNames[mediaId] ?? []);
    return mediaNames.length > 0
      ? t('programs.problem.missingMedia', { name, media: formatNames(mediaNames) })
      : t('programs.problem.unnamedMedia', { name });
  }

  return async (blockedPrograms, canOpenEditor) => {
    const [firstProgram] = blockedPrograms;
    if (!firstProgram) return;

    const count = blockedPrograms.length;
    const paragraphs = blockedPrograms.slice(0, MAX_DESCRIBED_COUNT).map(describeProblem);
    if (count > paragraphs.length) paragraphs.push(t('programs.problem.more', { count: count - paragraphs.length }));
    const choice = await showDialog({
      title: t('programs.problem.title', { count, name: firstProgram.name }),
      message: paragraphs.join('\n\n'),
      actions: canOpenEditor && count === 1 ? [{ value: 'edit', label: t('programs.problem.edit') }] : [],
      cancelLabel: t('common.close'),
    });
    if (choice) openEditor(firstProgram.id);
  };
}
