/** Non-zero values of `code` in a device reply. */
export const REPLY_CODES = {
  invalidRequest: 1,
  wrongPassword: 2,
  tooManyAttempts: 3,
  invalidToken: 4,
  wrongDevice: 5,
  notFound: 6,
  storageFull: 7,
  unsupportedMedia: 8,
  revisionConflict: 9,
  mediaInUse: 10,
  offsetMismatch: 11,
} as const;

export type ReplyCodeName = keyof typeof REPLY_CODES;

export function getReplyCodeName(code: number): ReplyCodeName | undefined {
  return (Object.keys(REPLY_CODES) as ReplyCodeName[]).find((name) => REPLY_CODES[name] === code);
}
