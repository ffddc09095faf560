import { REPLY_CODES, type ReplyCodeName } from '@/domain/replyCode';

/** A refusal that the HTTP layer sends as `{ code, message }`. */
export class ReplyError extends Error {
  override name = 'ReplyError';
  readonly code: number;

  constructor(codeName: ReplyCodeName, message: string) {
    super(message);
    this.code = REPLY_CODES[codeName];
  }
}
