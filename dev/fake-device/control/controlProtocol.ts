import { z } from 'zod';
import type { DeviceAddress, DeviceInfo } from '@/domain/device';
import type { DeviceStatus } from '@/domain/deviceStatus';
import type { MediaItem } from '@/domain/media';
import type { ProgramContent } from '@/domain/program';

export const FAULT_SWITCHES = ['unplugged', 'slowReplies', 'uploadDrop', 'errorCode', 'storageFull'] as const;
export type FaultSwitch = (typeof FAULT_SWITCHES)[number];

export const controlCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setFault'), fault: z.enum(FAULT_SWITCHES), isOn: z.boolean() }),
  z.object({ type: z.literal('setClock'), epochMs: z.number(), timeZone: z.string() }),
  z.object({ type: z.literal('restart') }),
  z.object({ type: z.literal('factoryReset') }),
]);
export type ControlCommand = z.infer<typeof controlCommandSchema>;

/** What the device page polls. */
export interface DeviceSnapshot {
  info: DeviceInfo;
  address: DeviceAddress;
  status: DeviceStatus;
  isRestarting: boolean;
  lanCode: string;
  hotspotCode: string;
  /** The stored program on the screen, if any, and the media that the screen needs. */
  program: ProgramContent | null;
  media: MediaItem[];
  activeFaults: FaultSwitch[];
  devices: Pick<DeviceInfo, 'id' | 'name'>[];
}
