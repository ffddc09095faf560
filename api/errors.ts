import { REPLY_CODES, type ReplyCodeName } from '@/domain/replyCode';

/** No reply arrived: a timeout or a network failure. */
export class DeviceUnreachableError extends Error {
  override name = 'DeviceUnreachableError';
}

/** A reply arrived that does not follow the device protocol. */
export class NotPlayerError extends Error {
  override name = 'NotPlayerError';
}

/** The app ended the request: a cancel, a disconnect or a move to the background. */
export class RequestCancelledError extends Error {
  override name = 'RequestCancelledError';
}

/** The device replied with a non-zero code. */
export class DeviceRefusedError extends Error {
  override name = 'DeviceRefusedError';
  readonly code: number;
  readonly deviceMessage: string;

  constructor(requestLabel: string, code: number, deviceMessage: string) {
    super(`${requestLabel} returned code ${code}: ${deviceMessage}`);
    this.code = code;
    this.deviceMessage = deviceMessage;
  }
}

export function hasReplyCode(error: unknown, name: ReplyCodeName): boolean {
  return error instanceof DeviceRefusedError && error.code === REPLY_CODES[name];
}
