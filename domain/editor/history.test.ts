import fc from 'fast-check';
import { canvasArbitrary, getEditsArbitrary } from '@/tests/support/editorArbitraries';
import type { Design } from './design';
import {
  closeStep,
  createHistory,
  MAX_UNDO_STEP_COUNT,
  recordChange,
  redoStep,
  undoStep,
  type History,
} from './history';

const typeTexts = (history: History<string>, texts: string[]) =>
  texts.reduce((current, text) => recordChange(current, text, 'typing'), history);

test('after any edits, undo returns through each design and redo comes back through each', () => {
  fc.assert(
    fc.property(canvasArbitrary, getEditsArbitrary(), (canvas, edits) => {
      let history = createHistory<Design>({ ...canvas, layers: [] });
      const designs = [history.present];
      for (const edit of edits) {
        history = recordChange(history, edit(history.present), null);
        if (history.present !== designs.at(-1)) designs.push(history.present);
      }

      for (const design of [...designs].reverse()) {
        expect(history.present).toEqual(design);
        history = undoStep(history);
      }
      for (const design of designs) {
        expect(history.present).toEqual(design);
        history = redoStep(history);
      }
    }),
  );
});

test('a run of typing is one step', () => {
  expect(typeTexts(createHistory(''), ['S', 'Sa', 'Sale']).past).toEqual(['']);
});

test('typing after the step is closed is a second step', () => {
  expect(typeTexts(closeStep(typeTexts(createHistory(''), ['Sale'])), ['Sale!']).past).toEqual(['', 'Sale']);
});

test('typing after an undo does not join the earlier run', () => {
  const history = typeTexts(closeStep(typeTexts(createHistory(''), ['A'])), ['AB']);
  expect(typeTexts(undoStep(history), ['AC']).past).toEqual(['', 'A']);
});

test('a run that ends where it began leaves no step', () => {
  expect(typeTexts(createHistory('Sale'), ['Sales', 'Sale']).past).toEqual([]);
});

test('an edit that changes nothing keeps the redo steps', () => {
  const history = undoStep(typeTexts(createHistory(''), ['Sale']));
  expect(recordChange(history, '', null).future).toEqual(['Sale']);
});

test('a new edit drops the redo steps', () => {
  const history = undoStep(typeTexts(createHistory(''), ['Sale']));
  expect(recordChange(history, 'Open', null).future).toEqual([]);
});

test('past the step limit, the oldest step is dropped', () => {
  let history = createHistory(0);
  for (let value = 1; value <= MAX_UNDO_STEP_COUNT + 1; value++) history = recordChange(history, value, null);
  expect(history.past[0]).toBe(1);
});
