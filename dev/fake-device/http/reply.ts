import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { REPLY_CODES } from '@/domain/replyCode';
import { ReplyError } from '../firmware/replyError';
import type { Fault, Faults } from './faults';

const faultsByResponse = new WeakMap<Response, Fault>();

/** Sends the start of a reply before closing, because a browser silently repeats a request that got no byte back. */
export function breakConnection(response: Response): void {
  response.type('json').write('{', () => response.destroy());
}

export function applyFaults(faults: Faults): RequestHandler {
  return (request, response, next) => {
    const fault = faults.takeFault(request.method, request.path);
    if (fault?.kind === 'substitute') {
      const { status = 200, headers = {}, body } = fault.reply;
      response.status(status).set(headers).send(body);
      return;
    }
    if (fault) faultsByResponse.set(response, fault);
    next();
  };
}

/** Calls `send` when, and if, the fault of this request lets the reply out. */
export async function deliverReply(response: Response, send: () => void): Promise<void> {
  const fault = faultsByResponse.get(response);
  if (fault?.kind === 'delay') await fault.wait();
  if (response.headersSent || response.destroyed) return;
  if (fault?.kind === 'lostReply') breakConnection(response);
  else send();
}

function sendEnvelope(response: Response, envelope: object): Promise<void> {
  // Serializing first keeps a delayed reply as stale as a real one is.
  const body = JSON.stringify(envelope);
  return deliverReply(response, () => response.type('json').send(body));
}

/** Makes a route handler that replies with the result of `getData` in the success envelope. */
export function replyWith<Params = { id: string }>(
  getData: (request: Request<Params>, response: Response) => unknown,
): RequestHandler<Params> {
  return async (request, response) =>
    sendEnvelope(response, { code: 0, data: (await getData(request, response)) ?? null });
}

export const replyWithError: ErrorRequestHandler = (error: Error, _request, response, _next) =>
  sendEnvelope(response, {
    code: error instanceof ReplyError ? error.code : REPLY_CODES.invalidRequest,
    message: error instanceof z.ZodError ? z.prettifyError(error) : error.message,
  });
