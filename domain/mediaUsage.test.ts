import { SUMMER_SALE_PROGRAM } from '@/dev/sample-content/programs';
import { createMediaItem, createPlayRequest } from '@/tests/support/mediaItems';
import { listOnScreenMediaIds, planMediaDeletion } from './mediaUsage';

const usedItem = createMediaItem('sunset-loop');
const unusedItem = createMediaItem('unused');
const program = { ...SUMMER_SALE_PROGRAM, deviceContent: null };
const draft = { design: program };
const NO_DRAFTS = new Map();

describe('planMediaDeletion', () => {
  test('an item in a program is kept and the program is named; the other items are deletable', () => {
    const otherProgram = { ...program, id: 'other', name: 'Other', layers: [] };
    expect(planMediaDeletion([usedItem, unusedItem], [otherProgram, program], NO_DRAFTS)).toEqual({
      deletableItems: [unusedItem],
      usedItems: [usedItem],
      programNames: ['Summer sale'],
    });
  });

  test("an item that only the device's version of a program uses is kept", () => {
    const editedProgram = { ...program, layers: [], deviceContent: SUMMER_SALE_PROGRAM };
    expect(planMediaDeletion([usedItem], [editedProgram], NO_DRAFTS).usedItems).toEqual([usedItem]);
  });

  test('an item that only a draft uses is kept', () => {
    const plan = planMediaDeletion([usedItem], [{ ...program, layers: [] }], new Map([[program.id, draft]]));
    expect(plan).toMatchObject({ usedItems: [usedItem], programNames: ['Summer sale'] });
  });

  test('a program is named once when all of its versions use the item', () => {
    const dirtyProgram = { ...program, deviceContent: SUMMER_SALE_PROGRAM };
    const plan = planMediaDeletion([usedItem], [dirtyProgram], new Map([[program.id, draft]]));
    expect(plan.programNames).toEqual(['Summer sale']);
  });
});

describe('listOnScreenMediaIds', () => {
  test('only the current item of a list is on screen', () => {
    const source = { kind: 'media', request: createPlayRequest(['a', 'b', 'c']), currentIndex: 1 } as const;
    expect(listOnScreenMediaIds(source, undefined)).toEqual(['b']);
  });

  test('the media of a scheduled program is on screen', () => {
    const source = { kind: 'schedule', programId: program.id, slotId: 'slot' } as const;
    expect(listOnScreenMediaIds(source, program)).toEqual(['sunset-loop']);
  });
});
