import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/ui/Screen';
import { EditorContext } from '@/context/EditorContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ProgramContent } from '@/domain/program';
import { usePrograms } from '@/hooks/usePrograms';
import { createEditorStore } from '@/stores/editor/editorStore';
import { EditorLayout } from './EditorLayout';
import { EditorSkeleton, ProgramNotFound } from './EditorPlaceholders';

/** A swipe back would take every drag that starts near the left edge. */
const SCREEN_OPTIONS = { gestureEnabled: false };

function Editor({ program }: { program: ProgramContent }): ReactNode {
  const workspace = useWorkspace();
  const [editor] = useState(() => createEditorStore(program, workspace));

  useEffect(() => editor.getState().syncWithProgram(), [editor, program]);

  return (
    <EditorContext value={editor}>
      <EditorLayout />
    </EditorContext>
  );
}

/** Edits the program `programId` of the enclosing workspace, with or without a connection. */
export function EditorScreen(): ReactNode {
  const { programId } = useLocalSearchParams<{ programId: string }>();
  const program = usePrograms((state) => state.programsById.get(programId));
  const areProgramsRead = usePrograms((state) => state.isLoaded || state.loadError !== null);
  const areDraftsLoaded = useStore(useWorkspace().drafts, (state) => state.isLoaded);
  const isLoaded = areProgramsRead && areDraftsLoaded;

  return (
    <Screen>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {!isLoaded && <EditorSkeleton />}
      {isLoaded && (program ? <Editor key={program.id} program={program} /> : <ProgramNotFound />)}
    </Screen>
  );
}
