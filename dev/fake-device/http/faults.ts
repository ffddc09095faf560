import { setTimeout as sleep } from 'node:timers/promises';

interface RequestFilter {
  method?: string;
  /** A prefix or a pattern of the path after `/api`, without the query. */
  path?: string | RegExp;
  /** How many matching requests the fault affects. */
  count?: number;
}

interface RawReply {
  status?: number;
  headers?: Record<string, string>;
  body?: string;
}

export type Fault =
  { kind: 'delay'; wait: () => Promise<void> } | { kind: 'lostReply' } | { kind: 'substitute'; reply: RawReply };

export type FaultKind = Fault['kind'] | 'uploadDrop';

/** Each fault affects the next matching request only, except a delay and a hold, which last until cleared. */
export interface FaultControls {
  /** Applies requests at once and replies `delayMs` later. */
  delayReplies: (delayMs: number, filter?: RequestFilter) => void;
  /** Applies requests at once and replies when the returned function is called. */
  holdReplies: (filter?: RequestFilter) => () => void;
  /** Applies the request, then breaks the connection. */
  loseReply: (filter?: RequestFilter) => void;
  /** Replies with a non-zero code and does not apply the request. */
  replyWithCode: (code: number, message: string, filter?: RequestFilter) => void;
  /** Replies with code 0 and `data` of the wrong shape. */
  replyMalformed: (filter?: RequestFilter) => void;
  /** Replies with an HTML page, as a router or a printer does. */
  replyNonJson: (filter?: RequestFilter) => void;
  replyRaw: (reply: RawReply, filter?: RequestFilter) => void;
  /** Breaks the connection once, when an upload passes `fraction` (0–1) of its size. */
  dropUploadAt: (fraction: number) => void;
  /** Disarms the faults of one kind, or all of them. */
  clearFaults: (kind?: FaultKind) => void;
}

export interface Faults {
  controls: FaultControls;
  takeFault: (method: string, path: string) => Fault | undefined;
  /** Tells whether the armed upload drop fires at `fraction`, and disarms it if so. */
  takeUploadDrop: (fraction: number) => boolean;
  listArmedKinds: () => FaultKind[];
}

function matchesRequest(filter: RequestFilter, method: string, path: string): boolean {
  const { method: expectedMethod = method, path: pattern = '' } = filter;
  return method === expectedMethod && (typeof pattern === 'string' ? path.startsWith(pattern) : pattern.test(path));
}

export function createFaults(): Faults {
  let rules: (RequestFilter & { count: number; fault: Fault })[] = [];
  let uploadDropFraction: number | null = null;

  const addRule = (fault: Fault, filter?: RequestFilter): void => {
    rules.unshift({ ...filter, count: filter?.count ?? (fault.kind === 'delay' ? Infinity : 1), fault });
  };
  const replyRaw: FaultControls['replyRaw'] = (reply, filter) => addRule({ kind: 'substitute', reply }, filter);
  const replyWithBody = (contentType: string, body: string, filter?: RequestFilter): void =>
    replyRaw({ headers: { 'Content-Type': contentType }, body }, filter);

  const controls: FaultControls = {
    // An unreferenced timer lets the process exit while a reply is pending.
    delayReplies: (delayMs, filter) =>
      addRule({ kind: 'delay', wait: () => sleep(delayMs, undefined, { ref: false }) }, filter),
    holdReplies: (filter) => {
      let release = (): void => undefined;
      const released = new Promise<void>((resolve) => (release = resolve));
      const fault: Fault = { kind: 'delay', wait: () => released };
      addRule(fault, filter);
      return () => {
        rules = rules.filter((rule) => rule.fault !== fault);
        release();
      };
    },
    loseReply: (filter) => addRule({ kind: 'lostReply' }, filter),
    replyWithCode: (code, message, filter) =>
      replyWithBody('application/json', JSON.stringify({ code, message }), filter),
    replyMalformed: (filter) => replyWithBody('application/json', '{"code":0,"data":"malformed"}', filter),
    replyNonJson: (filter) => replyWithBody('text/html', '<!doctype html><title>Router login</title>', filter),
    replyRaw,
    dropUploadAt: (fraction) => {
      uploadDropFraction = fraction;
    },
    clearFaults: (kind) => {
      rules = kind ? rules.filter(({ fault }) => fault.kind !== kind) : [];
      if (!kind || kind === 'uploadDrop') uploadDropFraction = null;
    },
  };

  return {
    controls,
    takeFault: (method, path) => {
      const rule = rules.find((candidate) => matchesRequest(candidate, method, path));
      if (rule) rule.count -= 1;
      rules = rules.filter(({ count }) => count > 0);
      return rule?.fault;
    },
    takeUploadDrop: (fraction) => {
      if (uploadDropFraction === null || fraction < uploadDropFraction) return false;
      uploadDropFraction = null;
      return true;
    },
    listArmedKinds: () => [
      ...rules.map(({ fault }) => fault.kind),
      ...(uploadDropFraction === null ? [] : ['uploadDrop' as const]),
    ],
  };
}
