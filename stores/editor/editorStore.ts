import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { toDesign, type Design } from '@/domain/editor/design';
import { rebaseDraft } from '@/domain/editor/draft';
import { closeStep, createHistory, recordChange, redoStep, undoStep, type History } from '@/domain/editor/history';
import type { Layer } from '@/domain/layer';
import type { ProgramContent } from '@/domain/program';
import { getUniqueName } from '@/domain/programs/programName';
import type { Workspace } from '../workspace';

export interface EditorState {
  history: History<Design>;
  /** The program as the phone stores it. */
  program: ProgramContent;
  /** The stored design that the edits started from. */
  base: Design;
  hasEdits: boolean;
  /** The stored program changed under the edits, so saving them would replace that change. */
  hasConflict: boolean;
  selectedLayerId: string | null;
  /** The text layers whose text exceeds their frame, as the renderer measures it. */
  overflowingLayerIds: string[];

  /** Consecutive edits with the same `stepKey` are one undo step, until `endStep`. */
  editDesign: (change: (design: Design) => Design, stepKey?: string) => void;
  endStep: () => void;
  undo: () => void;
  redo: () => void;
  selectLayer: (layerId: string | null) => void;
  setLayerOverflow: (layerId: string, isOverflowing: boolean) => void;
  /** Registers the function that applies a value that is still being typed. */
  setPendingInput: (commitInput: () => void) => void;
  commitPendingInput: () => void;

  /** Takes over a rename, a rescale or another phone's edit. Call it whenever the programs store changes. */
  syncWithProgram: () => void;
  /** Stores the edits on the phone, also over a conflicting change. */
  saveEdits: () => Promise<void>;
  /** Stores the edits as the new program `copyId`, and returns to the stored design. Resolves to the copy's name. */
  saveEditsAsCopy: (copyId: string) => Promise<string>;
  /** Returns to the stored design, as a step that can be undone. */
  discardEdits: () => void;
}

export type EditorStore = StoreApi<EditorState>;

type EditorDocument = Pick<EditorState, 'history' | 'program' | 'base'>;

export function getSelectedLayer({ history, selectedLayerId }: EditorState): Layer | undefined {
  return history.present.layers.find(({ id }) => id === selectedLayerId);
}

function getFlags({ history, program, base }: EditorDocument): Pick<EditorState, 'hasEdits' | 'hasConflict'> {
  return { hasEdits: !isEqual(history.present, base), hasConflict: !isEqual(base, toDesign(program)) };
}

/** Undo does not reach back past a change from outside, which it would silently revert. */
function rebaseDocument({ history, program, base }: EditorDocument): EditorDocument {
  const draft = rebaseDraft({ base, design: history.present }, toDesign(program));
  return {
    program,
    base: draft.base,
    history: draft.design === history.present ? history : createHistory(draft.design),
  };
}

/** The state of one open editor. Every edit is also kept as a draft, so the drafts store must be loaded. */
export function createEditorStore(
  initialProgram: ProgramContent,
  { programs, drafts }: Pick<Workspace, 'programs' | 'drafts'>,
): EditorStore {
  const programId = initialProgram.id;
  const initialDesign = toDesign(initialProgram);
  const draft = drafts.getState().draftsById.get(programId) ?? { base: initialDesign, design: initialDesign };
  const opened = rebaseDocument({ program: initialProgram, base: draft.base, history: createHistory(draft.design) });
  let pendingInput: (() => void) | null = null;

  return createStore<EditorState>((set, get) => {
    function updateDocument(changes: Partial<EditorDocument>): void {
      const program = programs.getState().programsById.get(programId);
      // A late edit must not leave a draft of a deleted program.
      if (!program) return;
      const rebased = rebaseDocument({ history: get().history, base: get().base, ...changes, program });
      const flags = getFlags(rebased);
      set({ ...rebased, ...flags });
      drafts
        .getState()
        .setDraft(programId, flags.hasEdits ? { base: rebased.base, design: rebased.history.present } : null);
    }

    function commitPendingInput(): void {
      const commitInput = pendingInput;
      pendingInput = null;
      commitInput?.();
    }

    function changeHistory(change: (history: History<Design>) => History<Design>): void {
      commitPendingInput();
      updateDocument({ history: change(get().history) });
    }

    function discardEdits(): void {
      commitPendingInput();
      const base = toDesign(get().program);
      updateDocument({ base, history: recordChange(get().history, base, null) });
    }

    return {
      ...opened,
      ...getFlags(opened),
      selectedLayerId: opened.history.present.layers.at(-1)?.id ?? null,
      overflowingLayerIds: [],

      editDesign: (change, stepKey) =>
        changeHistory((history) => recordChange(history, change(history.present), stepKey ?? null)),
      endStep: () => set({ history: closeStep(get().history) }),
      undo: () => changeHistory(undoStep),
      redo: () => changeHistory(redoStep),
      selectLayer: (selectedLayerId) => {
        commitPendingInput();
        set({ selectedLayerId, history: closeStep(get().history) });
      },
      setLayerOverflow: (layerId, isOverflowing) => {
        const otherIds = get().overflowingLayerIds.filter((id) => id !== layerId);
        set({ overflowingLayerIds: isOverflowing ? [...otherIds, layerId] : otherIds });
      },
      setPendingInput: (commitInput) => {
        pendingInput = commitInput;
      },
      commitPendingInput,

      syncWithProgram: () => updateDocument({}),
      saveEdits: async () => {
        changeHistory(closeStep);
        const { program, history } = get();
        await programs.getState().saveProgram({ id: programId, name: program.name, ...history.present });
        updateDocument({ base: history.present });
      },
      saveEditsAsCopy: async (copyId) => {
        commitPendingInput();
        const name = getUniqueName(get().program.name, programs.getState().programs);
        await programs.getState().saveProgram({ id: copyId, name, ...get().history.present });
        discardEdits();
        return name;
      },
      discardEdits,
    };
  });
}
