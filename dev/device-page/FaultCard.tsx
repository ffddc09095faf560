import { Fragment, type ReactNode } from 'react';
import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { FAULT_SWITCHES, type ControlCommand, type FaultSwitch } from '../fake-device/control/controlProtocol';

const FAULT_LABELS: Record<FaultSwitch, { title: string; subtitle: string }> = {
  unplugged: { title: 'Unplug', subtitle: 'Pulls the network cable' },
  slowReplies: { title: 'Delay replies', subtitle: 'Past the 5 s timeout' },
  uploadDrop: { title: 'Drop the next upload', subtitle: 'Breaks the connection at 60%' },
  errorCode: { title: 'Refuse the next request', subtitle: 'With a code that the app does not know' },
  storageFull: { title: 'Fill the storage', subtitle: 'Leaves no free space' },
};

interface FaultCardProps {
  activeFaults: FaultSwitch[];
  onCommand: (command: ControlCommand) => void;
}

export function FaultCard({ activeFaults, onCommand }: FaultCardProps): ReactNode {
  return (
    <Card>
      {FAULT_SWITCHES.map((fault, index) => (
        <Fragment key={fault}>
          {index > 0 && <Divider />}
          <ListRow
            {...FAULT_LABELS[fault]}
            trailing={
              <Switch
                label={FAULT_LABELS[fault].title}
                value={activeFaults.includes(fault)}
                onChange={(isOn) => onCommand({ type: 'setFault', fault, isOn })}
              />
            }
          />
        </Fragment>
      ))}
    </Card>
  );
}
