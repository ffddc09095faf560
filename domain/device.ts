import { z } from 'zod';

export const PROTOCOL_VERSION = 1;
export const DEFAULT_HTTP_PORT = 8940;
export const DISCOVERY_PORT = 8941;

export const portSchema = z.int().min(1).max(65535);

export const deviceInfoSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  model: z.string(),
  port: portSchema,
  firmwareVersion: z.string(),
  maxPixels: z.int().positive(),
  maxWidth: z.int().positive(),
  maxHeight: z.int().positive(),
  needsPassword: z.boolean(),
  hotspotSsid: z.string().nullable(),
  videoCodecs: z.array(z.string()),
  maxVideoLayers: z.int().nonnegative(),
});
export type DeviceInfo = z.infer<typeof deviceInfoSchema>;

export const deviceSchema = deviceInfoSchema.extend({
  ip: z.ipv4(),
  lastSeenAt: z.iso.datetime(),
  connectionKind: z.enum(['lan', 'hotspot']),
});
export type Device = z.infer<typeof deviceSchema>;

export type DeviceAddress = Pick<Device, 'ip' | 'port'>;
