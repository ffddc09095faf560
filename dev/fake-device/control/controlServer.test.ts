import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { BAR_TICKER, BAR_TICKER_ID } from '../profiles';
import { FAULT_SWITCHES } from './controlProtocol';

const getNetwork = setUpFakeNetwork({ profiles: [BAR_TICKER] });
const getDeviceUrl = () => `http://127.0.0.1:${getNetwork().controlPort}/devices/${BAR_TICKER_ID}`;
const getActiveFaults = async () => (await (await fetch(getDeviceUrl())).json()).activeFaults;

const setFault = (fault, isOn) =>
  fetch(`${getDeviceUrl()}/commands`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ type: 'setFault', fault, isOn }),
  });

test.each(FAULT_SWITCHES)('switching %s off leaves the other faults on', async (fault) => {
  await Promise.all(FAULT_SWITCHES.map((name) => setFault(name, true)));
  await setFault(fault, false);
  await expect(getActiveFaults()).resolves.toEqual(FAULT_SWITCHES.filter((name) => name !== fault));
});

test('the errorCode fault skips a status poll and refuses the next command', async () => {
  const client = getNetwork().getDevice(BAR_TICKER_ID).createClient();
  await setFault('errorCode', true);
  await client.getStatus();
  await expect(client.setVolume(10)).rejects.toMatchObject({ code: 42 });
});
