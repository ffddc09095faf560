import { createContext } from 'react';
import { useStore } from 'zustand';
import type { EditorState, EditorStore } from '@/stores/editor/editorStore';
import { useRequiredContext } from './useRequiredContext';

/** Not visible inside a sheet, which renders in a portal. */
export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  return useRequiredContext(EditorContext, 'EditorContext');
}

export function useEditorState<Selected>(select: (state: EditorState) => Selected): Selected {
  return useStore(useEditorStore(), select);
}
