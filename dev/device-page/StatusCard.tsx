import type { ReactNode } from 'react';
import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import type { PlaybackSource } from '@/domain/deviceStatus';
import type { DeviceSnapshot } from '../fake-device/control/controlProtocol';

const SOURCE_LABELS: Record<PlaybackSource['kind'], string> = {
  idle: 'Nothing to play',
  media: 'On-demand media',
  program: 'On-demand program',
  schedule: 'Scheduled program',
  preview: 'Preview',
  testPattern: 'Test pattern',
};

function describeScreen({ status: { playback, power }, isRestarting }: DeviceSnapshot): {
  title: string;
  subtitle: string;
} {
  if (isRestarting) return { title: 'Restarting', subtitle: 'Back in a few seconds' };
  if (!power.on)
    return {
      title: 'Screen is off',
      subtitle: power.mode === 'timed' ? `Timer ${power.onTime}–${power.offTime}` : 'Switched off',
    };
  if (playback.source.kind === 'idle') return { title: 'Black screen', subtitle: SOURCE_LABELS.idle };
  return {
    title: playback.currentName,
    subtitle: `${SOURCE_LABELS[playback.source.kind]} · ${playback.playing ? 'playing' : 'paused'}`,
  };
}

function ValueRow({ title, value }: { title: string; value: string }): ReactNode {
  return (
    <>
      <Divider />
      <ListRow
        title={title}
        trailing={
          <Text tone="secondary" isTabular>
            {value}
          </Text>
        }
      />
    </>
  );
}

interface StatusCardProps {
  snapshot: DeviceSnapshot;
  isSoundOn: boolean;
  onSoundChange: (isSoundOn: boolean) => void;
}

export function StatusCard({ snapshot, isSoundOn, onSoundChange }: StatusCardProps): ReactNode {
  const { playback, storage } = snapshot.status;
  return (
    <Card testID="device-status">
      <ListRow {...describeScreen(snapshot)} />
      <ValueRow title="Brightness" value={`${playback.brightness}%`} />
      <ValueRow title="Volume" value={`${playback.volume}%`} />
      <ValueRow title="Free storage" value={`${Math.floor(storage.freeBytes / 2 ** 20).toLocaleString('en')} MiB`} />
      <Divider />
      <ListRow
        title="Sound"
        subtitle="A browser plays it only after a click"
        trailing={<Switch label="Sound" value={isSoundOn} onChange={onSoundChange} />}
      />
    </Card>
  );
}
