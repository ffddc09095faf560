import type { DatagramService } from './datagram';
import type { ScannerService } from './scanner';
import type { NetworkInfoService, WifiService } from './wifi';

export interface SystemSettingsService {
  openAppSettings: () => Promise<void>;
  openWifiSettings: () => Promise<void>;
}

export interface ConnectServices {
  datagram: DatagramService;
  networkInfo: NetworkInfoService;
  wifi: WifiService;
  scanner: ScannerService;
  systemSettings: SystemSettingsService;
}
