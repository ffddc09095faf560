import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useEditorState } from '@/context/EditorContext';
import { useIsDraftUnwritten } from '@/hooks/editor/useIsDraftUnwritten';

/** Warns when the edits are at risk. */
export function DraftNotices(): ReactNode {
  const { t } = useTranslation();
  const hasConflict = useEditorState((state) => state.hasConflict);
  const isDraftUnwritten = useIsDraftUnwritten();

  return (
    <>
      {isDraftUnwritten && <Notice tone="error" message={t('editor.state.unwrittenNotice')} />}
      {hasConflict && <Notice tone="warning" message={t('editor.conflict.notice')} />}
    </>
  );
}
