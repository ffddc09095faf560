import { router } from 'expo-router';

import { getOfflineListPath } from '@/hooks/programs/useProgramRoutes';

export function openOfflinePrograms(deviceId: string): void {
  router.navigate(getOfflineListPath(deviceId));
}
