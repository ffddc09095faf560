import { listOnScreenMediaIds } from '@/domain/mediaUsage';
import { useOnScreenProgram } from '../device/useOnScreenProgram';
import { useStatus } from '../device/useStatus';

/** The media that the screen shows now, alone or inside a program. Empty while the screen is off. */
export function useOnScreenMediaIds(): string[] {
  const source = useStatus((status) => status.playback.source);
  const isPowerOn = useStatus((status) => status.power.on);
  const program = useOnScreenProgram();
  return isPowerOn ? listOnScreenMediaIds(source, program) : [];
}
