import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/ui/Screen';
import { ToastsBelowHeader } from '@/components/ui/ToastsBelowHeader';
import { EditorContext } from '@/context/EditorContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ProgramContent } from '@/domain/program';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { createEditorStore } from '@/stores/editor/editorStore';
import { EditorLayout } from './EditorLayout';
import { EditorSkeleton, ProgramNotFound } from './EditorPlaceholders';

/** On iOS a swipe back takes drags to the right. The stack around this one would take them over, so both refuse it. */
function useDisableBackSwipe(): void {
  const navigation = useNavigation();

  useEffect(() => {
    const parentNavigation = navigation.getParent();
    navigation.setOptions({ gestureEnabled: false });
    parentNavigation?.setOptions({ gestureEnabled: false });
    return () => parentNavigation?.setOptions({ gestureEnabled: true });
  }, [navigation]);
}

function Editor({ program }: { program: ProgramContent }): ReactNode {
  const workspace = useWorkspace();
  const [editor] = useState(() => createEditorStore(program, workspace));

  useEffect(() => editor.getState().syncWithProgram(), [editor, program]);

  return (
    <EditorContext value={editor}>
      <ToastsBelowHeader>
        <EditorLayout />
      </ToastsBelowHeader>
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
  useDisableBackSwipe();

  return (
    <Screen>
      {!isLoaded && <EditorSkeleton />}
      {isLoaded && (program ? <Editor key={program.id} program={program} /> : <ProgramNotFound />)}
    </Screen>
  );
}
