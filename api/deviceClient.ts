import { z } from 'zod';
import { deviceInfoSchema } from '@/domain/device';
import {
  deviceStatusSchema,
  revisionSchema,
  type DeviceStatus,
  type PlaybackSource,
  type RemoteKey,
  type TestPattern,
} from '@/domain/deviceStatus';
import { mediaItemSchema, type UploadMetadata } from '@/domain/media';
import type { PlayRequest } from '@/domain/playRequest';
import type { PowerSetting } from '@/domain/power';
import { programContentSchema, type ProgramContent } from '@/domain/program';
import type { Resolution } from '@/domain/resolution';
import { slotListSchema, type ScheduleSlot } from '@/domain/slot';
import type { MultipartFile } from '@/services/http';
import type { DeviceRequest, SendRequest } from './httpTransport';

const TRANSFER_TIMEOUT_MS = 30_000;

const offsetSchema = z.int().nonnegative();
const replySchemas = {
  empty: z.null(),
  session: z.object({ token: z.string().min(1), status: deviceStatusSchema }),
  mediaList: z.array(mediaItemSchema),
  upload: z.object({ offset: offsetSchema, isComplete: z.boolean() }),
  chunk: z.object({ offset: offsetSchema }),
  programList: z.array(z.object({ id: z.string().min(1), revision: revisionSchema })),
  program: z.object({ program: programContentSchema, revision: revisionSchema }),
  revision: z.object({ revision: revisionSchema }),
  schedule: z.object({ slots: slotListSchema, revision: revisionSchema }),
  resolution: deviceStatusSchema.extend({ restartDurationSec: z.number().nonnegative() }),
};

export type MediaVariant = 'file' | 'thumbnail';
export type DeviceClient = ReturnType<typeof createDeviceClient>;

const getItemPath = (collection: string, id: string): string => `/${collection}/${encodeURIComponent(id)}`;

export function getMediaPath(mediaId: string, variant: MediaVariant): string {
  return `${getItemPath('media', mediaId)}/${variant}`;
}

/** Every route of the device protocol (docs/protocol.md). */
export function createDeviceClient(send: SendRequest) {
  const sendCommand = (method: DeviceRequest<unknown>['method'], path: string, body?: object): Promise<DeviceStatus> =>
    send({ method, path, body, schema: deviceStatusSchema });

  const sendFile = <Data>(path: string, file: MultipartFile, schema: z.ZodType<Data>, signal?: AbortSignal) =>
    send({ method: 'POST', path, file, schema, signal, timeoutMs: TRANSFER_TIMEOUT_MS });

  // Parsing drops the phone's own fields (deviceId, syncState), which do not travel.
  const toWireProgram = (program: ProgramContent): ProgramContent => programContentSchema.parse(program);

  return {
    getDeviceInfo: (timeoutMs?: number) =>
      send({ method: 'GET', path: '/device', timeoutMs, schema: deviceInfoSchema }),
    createSession: (deviceId: string, password?: string) =>
      send({ method: 'POST', path: '/session', body: { deviceId, password }, schema: replySchemas.session }),
    deleteSession: () => send({ method: 'DELETE', path: '/session', schema: replySchemas.empty }),
    getStatus: () => sendCommand('GET', '/status'),

    playMedia: (request: PlayRequest) => sendCommand('POST', '/playback/media', request),
    playProgram: (programId: string, overridesSchedule: boolean) =>
      sendCommand('POST', '/playback/program', { programId, overridesSchedule }),
    previewProgram: (program: ProgramContent) =>
      sendCommand('POST', '/playback/preview', { program: toWireProgram(program) }),
    showTestPattern: (pattern: TestPattern) => sendCommand('POST', '/playback/test-pattern', { pattern }),
    pausePlayback: () => sendCommand('POST', '/playback/pause'),
    resumePlayback: () => sendCommand('POST', '/playback/resume'),
    stopPlayback: (sourceKind: PlaybackSource['kind']) => sendCommand('POST', '/playback/stop', { sourceKind }),
    setVolume: (volume: number) => sendCommand('PUT', '/volume', { volume }),
    setBrightness: (brightness: number) => sendCommand('PUT', '/brightness', { brightness }),
    sendRemoteKey: (key: RemoteKey, commandId: string) => sendCommand('POST', '/remote', { key, commandId }),

    listMedia: () => send({ method: 'GET', path: '/media', schema: replySchemas.mediaList }),
    deleteMedia: (mediaId: string) => sendCommand('DELETE', getItemPath('media', mediaId)),

    openUpload: (uploadId: string, body: UploadMetadata, signal?: AbortSignal) =>
      send({ method: 'PUT', path: getItemPath('uploads', uploadId), body, signal, schema: replySchemas.upload }),
    sendUploadChunk: (uploadId: string, offset: number, bytes: MultipartFile['bytes'], signal?: AbortSignal) =>
      sendFile(
        `${getItemPath('uploads', uploadId)}/chunks?offset=${offset}`,
        { partName: 'chunk', mimeType: 'application/octet-stream', bytes },
        replySchemas.chunk,
        signal,
      ),
    completeUpload: (uploadId: string, thumbnail: MultipartFile['bytes'], signal?: AbortSignal) =>
      sendFile(
        `${getItemPath('uploads', uploadId)}/complete`,
        { partName: 'thumbnail', mimeType: 'image/jpeg', bytes: thumbnail },
        mediaItemSchema,
        signal,
      ),
    deleteUpload: (uploadId: string) =>
      send({ method: 'DELETE', path: getItemPath('uploads', uploadId), schema: replySchemas.empty }),

    listPrograms: () => send({ method: 'GET', path: '/programs', schema: replySchemas.programList }),
    getProgram: (programId: string) =>
      send({ method: 'GET', path: getItemPath('programs', programId), schema: replySchemas.program }),
    saveProgram: (program: ProgramContent, baseRevision: number | null) =>
      send({
        method: 'PUT',
        path: getItemPath('programs', program.id),
        body: { program: toWireProgram(program), baseRevision },
        schema: replySchemas.revision,
      }),
    deleteProgram: (programId: string, baseRevision: number) =>
      sendCommand('DELETE', `${getItemPath('programs', programId)}?baseRevision=${baseRevision}`),

    getSchedule: () => send({ method: 'GET', path: '/schedule', schema: replySchemas.schedule }),
    saveSchedule: (slots: ScheduleSlot[], baseRevision: number) =>
      send({ method: 'PUT', path: '/schedule', body: { slots, baseRevision }, schema: replySchemas.revision }),

    setResolution: (body: Resolution) =>
      send({ method: 'PUT', path: '/resolution', body, schema: replySchemas.resolution }),
    setPower: (power: PowerSetting) => sendCommand('PUT', '/power', power),
    setClock: (epochMs: number, timeZone: string) => sendCommand('PUT', '/clock', { epochMs, timeZone }),
  };
}
