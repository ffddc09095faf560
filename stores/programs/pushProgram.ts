import { DeviceRefusedError, hasReplyCode } from '@/api/errors';
import { programContentSchema, type ProgramContent } from '@/domain/program';
import { findSendProblem, type SendProblem } from '@/domain/programs/sendChecks';
import { applyDeviceContent, applyStorageId } from '@/domain/programs/syncRules';
import type { Connection } from '../session/connection';
import type { ContentTransform } from './programEdits';
import { pullProgram } from './pullPrograms';
import { getStorageId, type SyncContext } from './syncContext';

export type SendOutcome =
  | { kind: 'sent' }
  /** Another phone changed the program: call `resolveConflict`, then send again. */
  | { kind: 'conflict' }
  /** Another phone deleted the program. If the phone keeps it, a second send stores it as new. */
  | { kind: 'deleted' }
  | SendProblem;

export type DeleteOutcome = 'deleted' | 'conflict';

async function checkProgram({ media, device }: Connection, content: ProgramContent): Promise<SendProblem | null> {
  const findProblem = (): SendProblem | null =>
    findSendProblem(content, media.getState().itemsById, device.maxVideoLayers);
  if (findProblem()?.kind === 'missingMedia') await media.getState().reload();
  return findProblem();
}

/** Brings the record up to date after a reset or an unconfirmed send. */
async function refreshRecord(context: SyncContext, programId: string): Promise<void> {
  const { connection, table } = context;
  await table.update(programId, (record) => applyStorageId(record, getStorageId(connection)));
  if (table.records.get(programId)?.unconfirmedContent) await pullProgram(context, connection.client, programId);
}

async function putContent(context: SyncContext, content: ProgramContent, baseRevision: number | null): Promise<void> {
  const { connection, table } = context;
  const storageId = getStorageId(connection);
  const sentResolution = connection.status.getState().status.resolution;
  // Stored first, so that this content is recognized on the device after a lost reply or a killed app.
  await table.update(content.id, (record) => ({ ...record, unconfirmedContent: content }));
  try {
    const { revision } = await connection.client.saveProgram(content, baseRevision);
    await table.update(content.id, (record) => ({
      ...applyDeviceContent(record, content, { storageId, revision }),
      sentResolution,
    }));
  } catch (error) {
    if (error instanceof DeviceRefusedError) {
      await table.update(content.id, (record) => ({ ...record, unconfirmedContent: null }));
    }
    throw error;
  }
}

export function sendProgram(
  context: SyncContext,
  programId: string,
  toSentContent: ContentTransform = (content) => content,
): Promise<SendOutcome> {
  const { connection, table } = context;

  async function attemptSend(wasOnDevice: boolean, canRetry: boolean): Promise<SendOutcome> {
    const record = table.records.get(programId);
    if (!record || (wasOnDevice && !record.deviceVersion && !record.isRestorable)) return { kind: 'deleted' };
    if (record.hasConflict) return { kind: 'conflict' };
    const content = programContentSchema.parse(toSentContent(record.content));
    const problem = await checkProgram(connection, content);
    if (problem) return problem;

    try {
      await putContent(context, content, record.deviceVersion?.revision ?? null);
      return { kind: 'sent' };
    } catch (error) {
      const isNotFound = hasReplyCode(error, 'notFound');
      if (!canRetry || !(isNotFound || hasReplyCode(error, 'revisionConflict'))) throw error;
      // Code 6 refers either to the program or to its media.
      if (isNotFound) await connection.media.getState().reload();
      await pullProgram(context, connection.client, programId);
      return attemptSend(wasOnDevice, false);
    }
  }

  return context.runExclusive(programId, async () => {
    await table.load();
    const wasOnDevice = Boolean(table.records.get(programId)?.deviceVersion);
    await refreshRecord(context, programId);
    return attemptSend(wasOnDevice, true);
  });
}

/** Deletes on the device, then on the phone. After `conflict`, a second call deletes the other phone's version. */
export function deleteFromDevice(context: SyncContext, programId: string): Promise<DeleteOutcome> {
  const { connection, table } = context;

  return context.runExclusive(programId, async () => {
    const hadConflict = table.records.get(programId)?.hasConflict;
    await refreshRecord(context, programId);
    // A program that a reset erased may be back: sent before the reset was reported, or restored by another phone.
    if (table.records.get(programId)?.isRestorable) await pullProgram(context, connection.client, programId);
    const record = table.records.get(programId);
    if (record?.hasConflict && !hadConflict) return 'conflict';

    const revision = record?.deviceVersion?.revision;
    try {
      if (revision !== undefined) {
        await connection.status.getState().sendCommand((client) => client.deleteProgram(programId, revision));
      }
    } catch (error) {
      if (!hasReplyCode(error, 'revisionConflict')) throw error;
      await pullProgram(context, connection.client, programId);
      return 'conflict';
    }
    await table.update(programId, () => null);
    return 'deleted';
  });
}
