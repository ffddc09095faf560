import type { MediaVariant } from '@/api/deviceClient';
import type { MediaSource } from '@/services/mediaSource';
import { getControlServerUrl } from '../controlServerUrl';
import type { ControlCommand, DeviceSnapshot } from '../fake-device/control/controlProtocol';

const getDeviceUrl = (deviceId: string, path: string): string => `${getControlServerUrl()}/devices/${deviceId}${path}`;

async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(await response.text());
  return response;
}

export async function fetchSnapshot(deviceId: string): Promise<DeviceSnapshot> {
  return (await sendRequest(getDeviceUrl(deviceId, ''))).json();
}

export async function sendCommand(deviceId: string, command: ControlCommand): Promise<void> {
  await sendRequest(getDeviceUrl(deviceId, '/commands'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(command),
  });
}

export function getMediaSource(deviceId: string, mediaId: string, variant: MediaVariant): MediaSource {
  const uri = getDeviceUrl(deviceId, `/media/${encodeURIComponent(mediaId)}/${variant}`);
  return { uri, cacheKey: uri };
}
