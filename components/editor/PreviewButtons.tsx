import isEqual from 'fast-deep-equal';
import Cast from 'lucide-react-native/icons/cast';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useConnection } from '@/context/ConnectionContext';
import { useEditorState, useEditorStore } from '@/context/EditorContext';
import { toDesign } from '@/domain/editor/design';
import { findSendProblem } from '@/domain/programs/sendChecks';
import { useShowOnScreen } from '@/hooks/device/useShowOnScreen';
import { useStatus } from '@/hooks/device/useStatus';
import { useReportSendProblems } from '@/hooks/programs/useReportSendProblems';
import { useAction } from '@/hooks/useAction';
import { stopPlayback } from '@/stores/session/screenCommands';

/** Preview; Stop while the screen shows these edits; Stop and Update while it shows earlier ones. */
export function PreviewButtons(): ReactNode {
  const { t } = useTranslation();
  const { device, media, status } = useConnection();
  const editor = useEditorStore();
  const show = useShowOnScreen();
  const reportSendProblems = useReportSendProblems();
  const previewAction = useAction();
  const stopAction = useAction();
  const programId = useEditorState((state) => state.program.id);
  const source = useStatus(({ playback }) => playback.source);
  const previewed = source.kind === 'preview' && source.program.id === programId ? source.program : null;
  const isCurrent = useEditorState(
    ({ history }) => previewed !== null && isEqual(toDesign(previewed), history.present),
  );

  async function sendPreview(): Promise<void> {
    editor.getState().commitPendingInput();
    const { program, history } = editor.getState();
    const { id, name } = program;
    if (media.getState().items === null) await media.getState().reload();
    const problem = findSendProblem(history.present, media.getState().itemsById, device.maxVideoLayers);
    if (problem) return reportSendProblems([{ id, name, problem }], false);
    await show.preview(name, (client) => client.previewProgram({ ...program, ...history.present }));
  }

  const stopProps = {
    icon: Square,
    isIconFilled: true,
    isBusy: stopAction.isBusy,
    onPress: () => stopAction.run(() => stopPlayback(status, 'preview')),
  };

  if (isCurrent) {
    const labels = { label: t('editor.preview.stop'), accessibilityLabel: t('editor.preview.stopLabel') };
    return <Button variant="secondary" {...labels} {...stopProps} className="flex-1" />;
  }
  return (
    <>
      {previewed && (
        <IconButton variant="raised" label={t('editor.preview.stopLabel')} {...stopProps} className="self-center" />
      )}
      <Button
        variant="secondary"
        icon={previewed ? undefined : Cast}
        label={t(previewed ? 'editor.preview.update' : 'editor.preview.start')}
        isBusy={previewAction.isBusy}
        onPress={() => previewAction.run(sendPreview)}
        className="flex-1"
      />
    </>
  );
}
