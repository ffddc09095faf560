import { useStore } from 'zustand';
import { useEditorState } from '@/context/EditorContext';
import { useWorkspace } from '@/context/WorkspaceContext';

/** Tells whether the open editor's draft is in memory only, because the phone could not store it. */
export function useIsDraftUnwritten(): boolean {
  const programId = useEditorState((state) => state.program.id);
  return useStore(useWorkspace().drafts, (state) => state.unwrittenIds.has(programId));
}
