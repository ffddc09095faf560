import { DeviceUnreachableError, RequestCancelledError } from '@/api/errors';

const BATCH_SIZE = 4;

/**
 * Runs `task` for a few items at a time, and rejects with the first error. An item that fails does not stop the
 * others, unless the connection itself failed.
 */
export async function runInBatches<Item>(items: readonly Item[], task: (item: Item) => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    const batch = items.slice(index, index + BATCH_SIZE);
    await Promise.all(batch.map((item) => task(item).catch((error: unknown) => errors.push(error))));
    if (errors.some((error) => error instanceof DeviceUnreachableError || error instanceof RequestCancelledError))
      break;
  }
  if (errors.length > 0) throw errors[0];
}
