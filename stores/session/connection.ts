import type { Device } from '@/domain/device';
import type { DeviceStatus } from '@/domain/deviceStatus';
import { getDeviceName } from '@/domain/network/deviceList';
import type { Services } from '@/services/services';
import { createMediaStore, type MediaStore } from '../media/mediaStore';
import { createDeviceLink, type DeviceLink, type LossReason } from './deviceLink';
import { pollStatus } from './pollStatus';
import { createStatusStore, type StatusStore } from './statusStore';

/** Everything that lives for one sign-in to one device. */
export interface Connection extends DeviceLink {
  device: Device;
  /** Aborts on disconnect, device switch and session loss. */
  signal: AbortSignal;
  status: StatusStore;
  media: MediaStore;
}

interface ConnectionOptions {
  services: Services;
  device: Device;
  token: string;
  password: string | undefined;
  initialStatus: DeviceStatus;
  signal: AbortSignal;
  onLost: (reason: LossReason) => void;
}

export function createConnection(options: ConnectionOptions): Connection {
  const { services, device, initialStatus, signal } = options;
  const deviceLink = createDeviceLink(options);
  const status = createStatusStore(deviceLink, initialStatus);
  pollStatus(status, services.lifecycle, signal);
  const media = createMediaStore({ deviceLink, status, signal });
  return { ...deviceLink, device: { ...device, name: getDeviceName(device) }, signal, status, media };
}
