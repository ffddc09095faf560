import type { DeviceClient } from '@/api/deviceClient';
import type { DeviceWeek } from '@/domain/schedule/weekSync';

/**
 * Reads the schedule, then the programs, then the storage id. Without the last step, a factory reset that no status
 * has reported yet would look like another phone emptying the week.
 */
export async function readDeviceWeek(client: DeviceClient, expectedStorageId: string): Promise<DeviceWeek> {
  const { slots, revision } = await client.getSchedule();
  const programIds = new Set((await client.listPrograms()).map(({ id }) => id));
  const { storageId } = (await client.getStatus()).storage;
  if (storageId !== expectedStorageId) return readDeviceWeek(client, storageId);
  // A program deleted between the first two requests has taken its slots with it.
  return { slots: slots.filter(({ programId }) => programIds.has(programId)), revision, programIds, storageId };
}
