import type { ConnectServices } from '@/services/connectServices';
import { createFakeConnectServices, type FakePhone, type FakePhoneState } from '../fakePhone';
import { FakeScannerView } from './FakeScannerView';
import { relayDatagram } from './relayDatagram';

declare global {
  /** Set by Playwright before the page loads. */
  var dotcastInitialPhoneState: Partial<FakePhoneState> | undefined;
  /** For Playwright and the browser's console: `dotcastPhone.state.cameraPermission = 'blocked'`. */
  var dotcastPhone: FakePhone;
}

export function createBrowserConnectServices(): ConnectServices {
  const { phone, ...services } = createFakeConnectServices({
    datagram: relayDatagram,
    ScannerView: FakeScannerView,
    initialState: globalThis.dotcastInitialPhoneState,
  });
  globalThis.dotcastPhone = phone;
  return services;
}
