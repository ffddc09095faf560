import { REQUEST_TIMEOUT_MS } from '@/api/httpTransport';
import type { FakeDevice } from '../fakeDevice';
import type { FaultKind } from '../http/faults';
import type { FaultSwitch } from './controlProtocol';

const SLOW_REPLY_DELAY_MS = REQUEST_TIMEOUT_MS + 1000;
const UPLOAD_DROP_FRACTION = 0.6;
const VENDOR_ERROR_CODE = 42;
/** Leaves out what the app requests by itself, so that the error meets an operator's action. */
const COMMAND_PATH_PATTERN = /^\/(?!status|device|media\/.+\/)/;

interface SwitchBehavior {
  isOn: (device: FakeDevice) => boolean;
  turnOn: (device: FakeDevice) => void;
  turnOff: (device: FakeDevice) => void;
}

function createReplyFaultSwitch(kind: FaultKind, turnOn: SwitchBehavior['turnOn']): SwitchBehavior {
  return {
    turnOn,
    isOn: (device) => device.listArmedFaults().includes(kind),
    turnOff: (device) => device.clearFaults(kind),
  };
}

export const SWITCH_BEHAVIORS: Record<FaultSwitch, SwitchBehavior> = {
  unplugged: {
    isOn: (device) => !device.isOnline() && !device.firmware.isRestarting(),
    turnOn: (device) => device.unplug(),
    turnOff: (device) => device.plugIn(),
  },
  slowReplies: createReplyFaultSwitch('delay', (device) => device.delayReplies(SLOW_REPLY_DELAY_MS)),
  uploadDrop: createReplyFaultSwitch('uploadDrop', (device) => device.dropUploadAt(UPLOAD_DROP_FRACTION)),
  errorCode: createReplyFaultSwitch('substitute', (device) =>
    device.replyWithCode(VENDOR_ERROR_CODE, 'Receiving card 2 is not responding', { path: COMMAND_PATH_PATTERN }),
  ),
  storageFull: {
    isOn: (device) => device.firmware.state.fillerBytes > 0,
    turnOn: (device) => device.fillStorage(),
    turnOff: (device) => device.fillStorage(Infinity),
  },
};
