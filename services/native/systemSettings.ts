import { Linking, Platform } from 'react-native';
import type { SystemSettingsService } from '@/services/connectServices';

export const nativeSystemSettings: SystemSettingsService = {
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to its Wi-Fi page.
  openWifiSettings: () =>
    Platform.OS === 'android' ? Linking.sendIntent('android.settings.WIFI_SETTINGS') : Linking.openSettings(),
};
