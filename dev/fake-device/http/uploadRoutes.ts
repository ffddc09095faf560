import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { Router, type Request, type Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { z } from 'zod';
import { uploadMetadataSchema } from '@/domain/media';
import type { Firmware } from '../firmware/firmware';
import { ReplyError } from '../firmware/replyError';
import type { Faults } from './faults';
import { breakConnection, replyWith } from './reply';

const MAX_THUMBNAIL_BYTES = 2 ** 20;
const WRITE_BUFFER_BYTES = 4 * 2 ** 20;

const chunkQuerySchema = z.object({ offset: z.coerce.number().pipe(z.int().nonnegative()) });
const mimeTypeBodySchema = z.object({ mimeType: z.string() });

async function receivePart(
  options: multer.Options,
  partName: string,
  request: Request,
  response: Response,
): Promise<Express.Multer.File> {
  await promisify(multer(options).single(partName))(request, response);
  if (!request.file) throw new ReplyError('invalidRequest', `multipart part "${partName}" is missing`);
  return request.file;
}

/** Streams a part straight into `filePath` at `offset`, so that memory use does not grow with the chunk. */
function createChunkStorage(filePath: string, offset: number, onProgress: (endOffset: number) => void): StorageEngine {
  return {
    _handleFile: (_request, { stream }, callback) => {
      const output = createWriteStream(filePath, { flags: 'r+', start: offset, highWaterMark: WRITE_BUFFER_BYTES });
      let size = 0;
      pipeline(stream, output, (error) => callback(error, { size }));
      stream.on('data', ({ length }: Buffer) => {
        size += length;
        onProgress(offset + size);
      });
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

export function createUploadRoutes(firmware: Firmware, faults: Faults): Router {
  const router = Router();

  router.put(
    '/uploads/:id',
    replyWith(({ params, body }) => {
      const { mimeType } = mimeTypeBodySchema.parse(body);
      if (!uploadMetadataSchema.shape.mimeType.safeParse(mimeType).success) {
        throw new ReplyError('unsupportedMedia', `mimeType ${mimeType} is not supported`);
      }
      return firmware.uploads.openUpload(params.id, uploadMetadataSchema.parse(body));
    }),
  );

  router.post(
    '/uploads/:id/chunks',
    replyWith(async (request, response) => {
      const uploadId = request.params.id;
      const { offset } = chunkQuerySchema.parse(request.query);
      const { metadata } = firmware.uploads.getUploadAt(uploadId, offset);
      const storage = createChunkStorage(firmware.library.getFilePath(uploadId, 'file'), offset, (endOffset) => {
        if (faults.takeUploadDrop(endOffset / metadata.bytes)) breakConnection(response);
      });
      const { size } = await receivePart({ storage }, 'chunk', request, response);
      const wasDropped = response.headersSent;
      return wasDropped ? null : { offset: firmware.uploads.acknowledgeChunk(uploadId, offset, size) };
    }),
  );

  router.post(
    '/uploads/:id/complete',
    replyWith(async (request, response) => {
      const uploadId = request.params.id;
      const thumbnail = await receivePart(
        { limits: { fileSize: MAX_THUMBNAIL_BYTES } },
        'thumbnail',
        request,
        response,
      );
      return firmware.uploads.completeUpload(uploadId, thumbnail.buffer);
    }),
  );

  router.delete(
    '/uploads/:id',
    replyWith(({ params }) => firmware.uploads.deleteUpload(params.id)),
  );
  return router;
}
