import { z } from 'zod';
import { deviceInfoSchema, PROTOCOL_VERSION, type DeviceInfo } from '../device';
import { MAX_DATAGRAM_BYTES } from '../limits';
import { parseBoundedJson } from './boundedJson';

export const PROBE_TEXT = JSON.stringify({ type: 'probe', protocolVersion: PROTOCOL_VERSION });

const replySchema = deviceInfoSchema
  .extend({ type: z.literal('device'), protocolVersion: z.literal(PROTOCOL_VERSION) })
  .transform(({ type, protocolVersion, ...info }) => info);

/** Returns `null` for a malformed, oversized or foreign datagram. */
export function parseProbeReply(text: string): DeviceInfo | null {
  return parseBoundedJson(text, MAX_DATAGRAM_BYTES, replySchema);
}
