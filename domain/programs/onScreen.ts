import type { DeviceStatus } from '../deviceStatus';

export function getOnScreenProgramId({ playback: { source }, power }: DeviceStatus): string | null {
  return power.on && (source.kind === 'program' || source.kind === 'schedule') ? source.programId : null;
}
