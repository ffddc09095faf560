import { router } from 'expo-router';

export function openOfflinePrograms(deviceId: string): void {
  router.navigate(`/offline/${encodeURIComponent(deviceId)}`);
}
