import type { ProgramContent } from '@/domain/program';
import type { ConflictChoice } from '@/domain/programs/syncRules';
import { createEditorStore } from '@/stores/editor/editorStore';
import { restorePrograms } from '@/stores/schedule/restorePrograms';
import { createDesign, createProgram } from './content';
import { getSlotValue, getText, listProgramValues } from './model';
import type { Target } from './world';

/** Turns `operation` into one that acts on a random program of the phone, or creates the first program. */
function withProgram(operation: (target: Target, program) => unknown) {
  return (target: Target) => {
    const program = target.pickItem(target.workspace.programs.getState().programs);
    target.log(`  on ${program?.id}`);
    return program ? operation(target, program) : addProgram(target);
  };
}

function saveNewProgram({ workspace, model }: Target, program: ProgramContent, newValues: string[]) {
  return model.replaceValues([], newValues, () => workspace.programs.getState().saveProgram(program));
}

function addProgram(target: Target) {
  const program = createProgram(target);
  return saveNewProgram(target, program, listProgramValues(program));
}

/** Opens the editor and types a new text, which replaces the text of any earlier draft. */
function typeText(target: Target, program: ProgramContent) {
  const { workspace, model, phone, device, pickItem } = target;
  const editor = createEditorStore(program, workspace).getState;
  const text = model.createValue('text');
  const connection = phone.getConnection();
  const mediaItems = connection?.device.id === device.info.id ? connection.media.getState().items : null;
  if (editor().hasEdits) model.releaseValues([getText(editor().history.present)]);
  editor().editDesign(() => createDesign(target, text, pickItem(mediaItems ?? [])?.id));
  return { editor, text };
}

function editProgram(target: Target, program: ProgramContent) {
  const { editor, text } = typeText(target, program);
  return target.model.replaceValues([getText(program)], [text], editor().saveEdits);
}

async function editDraft(target: Target, program: ProgramContent) {
  const { drafts } = target.workspace;
  const { text } = typeText(target, program);
  await new Promise((resolve) => drafts.subscribe(resolve));
  // The editor warns about a draft that it could not write.
  if (!drafts.getState().unwrittenIds.has(program.id)) target.model.requireValues('phone', [text]);
}

async function deleteProgram({ workspace, model, device }: Target, { id }: ProgramContent) {
  const { programs, drafts, schedule } = workspace;

  function listDeletedValues() {
    const program = programs.getState().programsById.get(id);
    const draft = drafts.getState().draftsById.get(id);
    const slots = [...schedule.getState().slots, ...device.listSlots()].filter(({ programId }) => programId === id);
    const versions = [program, program?.deviceContent].filter((version) => version != null);
    return [
      ...versions.flatMap(listProgramValues),
      ...slots.map(getSlotValue),
      ...(draft ? [getText(draft.design)] : []),
    ];
  }

  model.deletionTargetIds.add(id);
  const outcome = await model.removeValues(listDeletedValues, () => programs.getState().deleteProgram(id));
  if (outcome === 'deleted') model.deletedIds.add(id);
}

export function resolveConflict({ workspace, model, log }: Target, program, choice: ConflictChoice) {
  const [phoneValues, deviceValues] = [program, program.deviceContent].map(listProgramValues);
  const replacedValues = {
    phone: deviceValues.filter((value) => !phoneValues.includes(value)),
    device: phoneValues.filter((value) => !deviceValues.includes(value)),
    // The copy may get another name.
    both: [program.name],
  };
  log(`  keep ${choice} of ${program.id}`);
  if (choice === 'both') {
    model.originalProgramIds.add(program.id);
    model.copyRequestCount += 1;
  }
  return model.replaceValues(replacedValues[choice], [], () =>
    workspace.programs.getState().resolveConflict(program.id, choice),
  );
}

const sendProgram = ({ workspace }: Target, { id }: ProgramContent) => workspace.programs.getState().sendProgram(id);

export const programOperations = {
  addProgram,
  editProgram: withProgram(editProgram),
  editDraft: withProgram(editDraft),
  deleteProgram: withProgram(deleteProgram),

  renameProgram: withProgram(({ workspace, model }, { id, name }) => {
    const newName = model.createValue('name');
    return model.replaceValues([name], [newName], () => workspace.programs.getState().renameProgram(id, newName));
  }),

  duplicateProgram: withProgram((target, { layers }) => {
    const copy = { ...createProgram(target), layers };
    return saveNewProgram(target, copy, [copy.name]);
  }),

  editAndSendProgram: withProgram(async (target, program) => {
    await editProgram(target, program);
    await sendProgram(target, program);
  }),

  /** Answers a conflict if there is one, as the dialog of a send asks. */
  sendPrograms: async (target: Target) => {
    const { programs } = target.workspace.programs.getState();
    const conflict = programs.find(({ hasConflict }) => hasConflict);
    if (conflict) await resolveConflict(target, conflict, target.pickItem(['phone', 'device', 'both'] as const));
    for (const program of programs) if (program.hasUnsentEdits) await sendProgram(target, program);
  },

  restorePrograms: ({ workspace, phone }: Target) => restorePrograms(workspace.programs, phone.getConnection()!.media),
};
