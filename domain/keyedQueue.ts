export type RunExclusive = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the tasks of one key in call order, one at a time. */
export function createKeyedQueue(): RunExclusive {
  const lastTasks = new Map<string, Promise<unknown>>();

  return (key, task) => {
    const result = Promise.resolve(lastTasks.get(key)).then(task);
    lastTasks.set(
      key,
      result.catch(() => undefined),
    );
    return result;
  };
}
