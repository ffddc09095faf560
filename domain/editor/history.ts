import isEqual from 'fast-deep-equal';

export const MAX_UNDO_STEP_COUNT = 200;

export interface History<Value> {
  past: Value[];
  present: Value;
  future: Value[];
  /** Names the gesture or the run of typing that the last step belongs to, while it may continue. */
  openStepKey: string | null;
}

export function createHistory<Value>(present: Value): History<Value> {
  return { past: [], present, future: [], openStepKey: null };
}

/** Consecutive changes with the same `stepKey` are one step. A step that changes nothing is not recorded. */
export function recordChange<Value>(history: History<Value>, present: Value, stepKey: string | null): History<Value> {
  if (isEqual(present, history.present)) return history;
  if (stepKey === null || stepKey !== history.openStepKey) {
    const past = [...history.past, history.present].slice(-MAX_UNDO_STEP_COUNT);
    return { past, present, future: [], openStepKey: stepKey };
  }
  const isReverted = isEqual(present, history.past.at(-1));
  return isReverted
    ? { ...history, past: history.past.slice(0, -1), present, openStepKey: null }
    : { ...history, present };
}

export function closeStep<Value>(history: History<Value>): History<Value> {
  return { ...history, openStepKey: null };
}

export function undoStep<Value>(history: History<Value>): History<Value> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future], openStepKey: null };
}

export function redoStep<Value>(history: History<Value>): History<Value> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future, openStepKey: null };
}
