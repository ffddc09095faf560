import fc from 'fast-check';
import { NIGHT_CLOCK_PROGRAM } from '@/dev/sample-content/programs';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { toDesign, updateLayer, type LayerPatch } from '@/domain/editor/design';
import { rescaleProgram } from '@/domain/programs/rescale';
import { setUpAppStores, signIn, waitUntil } from '@/tests/support/appStores';
import { canvasArbitrary, getEditsArbitrary } from '@/tests/support/editorArbitraries';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import type { Workspace } from '../workspace';
import { createEditorStore, type EditorStore } from './editorStore';

const DEVICE_ID = 'SN7F21';
const PROGRAM_ID = NIGHT_CLOCK_PROGRAM.id;

const getNetwork = setUpFakeNetwork();
const createStores = setUpAppStores();

const getDevice = () => getNetwork().getDevice(DEVICE_ID);
const getClock = (editor: EditorStore) => editor.getState().history.present.layers[0];
const getStoredProgram = ({ programs }: Workspace, id = PROGRAM_ID) => programs.getState().programsById.get(id);

function editClock(editor: EditorStore, patch: LayerPatch) {
  editor.getState().editDesign((design) => updateLayer(design, 'night-clock-analog', patch));
}

async function loadWorkspace(workspace: Workspace) {
  await workspace.programs.getState().load();
  await waitUntil(() => expect(workspace.drafts.getState().isLoaded).toBe(true));
  return workspace;
}

function openEditor(workspace: Workspace, programId = PROGRAM_ID) {
  const editor = createEditorStore(getStoredProgram(workspace, programId)!, workspace);
  workspace.programs.subscribe(editor.getState().syncWithProgram);
  return editor;
}

async function connectAndOpenEditor() {
  const services = createNodeServices(getNetwork());
  const stores = createStores(services);
  const { workspace } = await signIn(stores, getDevice());
  await workspace.programs.getState().reload();
  const listDraftKeys = () => [...services.storage.entries.keys()].filter((key) => key.includes('/drafts/'));
  const restartApp = () => loadWorkspace(createStores(services).getWorkspace(DEVICE_ID));
  return { services, stores, workspace, editor: openEditor(await loadWorkspace(workspace)), listDraftKeys, restartApp };
}

async function editOnOtherPhone(workspace: Workspace, patch: LayerPatch) {
  const client = getDevice().createClient();
  const { program, revision } = await client.getProgram(PROGRAM_ID);
  await client.saveProgram({ ...program, ...updateLayer(program, 'night-clock-analog', patch) }, revision);
  await workspace.programs.getState().reload();
}

describe('saving', () => {
  test('any edits read back exactly, from the device and after a restart', async () => {
    const { workspace, restartApp } = await connectAndOpenEditor();
    const editsArbitrary = getEditsArbitrary(['image', 'text', 'scroll', 'clock']);
    const property = fc.asyncProperty(fc.uuid(), canvasArbitrary, editsArbitrary, async (id, canvas, edits) => {
      await workspace.programs.getState().saveProgram({ id, name: 'Round trip', ...canvas, layers: [] });
      const editor = openEditor(workspace, id);
      edits.forEach((edit) => editor.getState().editDesign(edit));
      const expected = editor.getState().history.present;

      await editor.getState().saveEdits();
      await workspace.programs.getState().sendProgram(id);

      expect(toDesign((await getDevice().createClient().getProgram(id)).program)).toEqual(expected);
      expect(openEditor(await restartApp(), id).getState().history.present).toEqual(expected);
    });
    await fc.assert(property, { numRuns: 20 });
  });

  test('a value that is still being typed is saved', async () => {
    const { workspace, editor } = await connectAndOpenEditor();
    editor.getState().setPendingInput(() => editClock(editor, { x: 77 }));
    await editor.getState().saveEdits();
    expect(getStoredProgram(workspace)?.layers[0]).toMatchObject({ x: 77 });
  });

  test('an edit made during the write stays a draft, without a conflict', async () => {
    const { editor } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    const whenSaved = editor.getState().saveEdits();
    editClock(editor, { x: 2 });
    await whenSaved;

    expect(getClock(editor)).toMatchObject({ x: 2 });
    expect(editor.getState()).toMatchObject({ hasEdits: true, hasConflict: false });
  });

  test('a save can be undone', async () => {
    const { editor } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    await editor.getState().saveEdits();
    editor.getState().undo();
    expect(getClock(editor)).toMatchObject({ x: 30 });
  });

  test('a failed save keeps the edits', async () => {
    const { services, editor } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    services.storage.isWriteFailing = true;

    await expect(editor.getState().saveEdits()).rejects.toThrow('failed');
    expect(editor.getState().hasEdits).toBe(true);
  });
});

describe('a draft', () => {
  test('has the last of many quick edits after a restart', async () => {
    const { editor, restartApp } = await connectAndOpenEditor();
    for (let x = 1; x <= 50; x++) editClock(editor, { x });
    await waitUntil(async () => expect(getClock(openEditor(await restartApp()))).toMatchObject({ x: 50 }));
  });

  test('is not offered on another device', async () => {
    const { stores, editor, listDraftKeys } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    await waitUntil(() => expect(listDraftKeys()).toHaveLength(1));

    const { workspace } = await signIn(stores, getNetwork().getDevice('SN2B88'));
    expect((await loadWorkspace(workspace)).drafts.getState().draftsById.size).toBe(0);
  });

  test.each([
    ['saved', (editor: EditorStore) => editor.getState().saveEdits()],
    ['undone', (editor: EditorStore) => editor.getState().undo()],
    ['discarded', (editor: EditorStore) => editor.getState().discardEdits()],
  ])('is removed when its edits are %s', async (_name, endDraft) => {
    const { editor, listDraftKeys } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    await waitUntil(() => expect(listDraftKeys()).toHaveLength(1));

    await endDraft(editor);
    await waitUntil(() => expect(listDraftKeys()).toEqual([]));
  });

  test('that cannot be written is reported until a write succeeds', async () => {
    const { services, workspace, editor } = await connectAndOpenEditor();
    const listUnwrittenIds = () => [...workspace.drafts.getState().unwrittenIds];
    services.storage.isWriteFailing = true;
    editClock(editor, { x: 1 });
    await waitUntil(() => expect(listUnwrittenIds()).toEqual([PROGRAM_ID]));

    services.storage.isWriteFailing = false;
    editClock(editor, { x: 2 });
    await waitUntil(() => expect(listUnwrittenIds()).toEqual([]));
  });
});

describe('when the stored program changes', () => {
  test('without edits, the editor shows the change and cannot undo it', async () => {
    const { workspace, editor } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    await editor.getState().saveEdits();
    await workspace.programs.getState().sendProgram(PROGRAM_ID);
    await editOnOtherPhone(workspace, { clockFace: 'dots' });

    editor.getState().undo();
    expect(getClock(editor)).toMatchObject({ x: 1, clockFace: 'dots' });
  });

  test('a rename is kept by a later save', async () => {
    const { workspace, editor } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    await workspace.programs.getState().renameProgram(PROGRAM_ID, 'Late clock');
    expect(editor.getState().hasConflict).toBe(false);

    await editor.getState().saveEdits();
    expect(getStoredProgram(workspace)?.name).toBe('Late clock');
  });

  test('a rescale also rescales the edits', async () => {
    const { workspace, editor } = await connectAndOpenEditor();
    editClock(editor, { x: 100 });
    await workspace.programs
      .getState()
      .transformProgram(PROGRAM_ID, (content) => rescaleProgram(content, { width: 320, height: 180 }));

    expect(getClock(editor)).toMatchObject({ x: 50, w: 140 });
    expect(editor.getState().hasConflict).toBe(false);
  });

  test('another phone’s edit under a draft is a conflict, also after a restart', async () => {
    const { workspace, editor, restartApp } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    await editOnOtherPhone(workspace, { clockFace: 'dots' });

    const reopenedEditor = openEditor(await restartApp());
    expect(reopenedEditor.getState().hasConflict).toBe(true);
    expect(getClock(reopenedEditor)).toMatchObject({ x: 1, clockFace: 'ticks' });
  });

  test('saving a conflicting draft as a copy keeps both versions', async () => {
    const { workspace, editor } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    await editOnOtherPhone(workspace, { clockFace: 'dots' });

    expect(await editor.getState().saveEditsAsCopy('copy')).toBe('Night clock (2)');
    expect(getStoredProgram(workspace, 'copy')?.layers[0]).toMatchObject({ x: 1, clockFace: 'ticks' });
    expect(getClock(editor)).toMatchObject({ x: 30, clockFace: 'dots' });
  });

  test('a deletion by another phone leaves the draft on a local program', async () => {
    const { workspace, editor } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    const client = getDevice().createClient();
    await client.deleteProgram(PROGRAM_ID, (await client.getProgram(PROGRAM_ID)).revision);
    await workspace.programs.getState().reload();

    expect(getStoredProgram(workspace)?.syncState).toBe('local');
    expect(getClock(openEditor(workspace))).toMatchObject({ x: 1 });
  });

  test('a deletion by this phone removes the draft', async () => {
    const { workspace, editor } = await connectAndOpenEditor();
    editClock(editor, { x: 1 });
    await workspace.programs.getState().deleteProgram(PROGRAM_ID);
    await waitUntil(() => expect(workspace.drafts.getState().draftsById.size).toBe(0));
  });

  test('an edit after a deletion by this phone makes no draft', async () => {
    const { workspace, editor } = await connectAndOpenEditor();
    await workspace.programs.getState().deleteProgram(PROGRAM_ID);
    editClock(editor, { x: 2 });
    expect(workspace.drafts.getState().draftsById.size).toBe(0);
  });
});
