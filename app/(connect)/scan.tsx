import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraUnavailable } from '@/components/connect/scan/CameraUnavailable';
import { useCameraPermission } from '@/components/connect/scan/useCameraPermission';
import { useCodeHandler } from '@/components/connect/scan/useCodeHandler';
import { Viewfinder } from '@/components/connect/scan/Viewfinder';
import { useAppStores } from '@/context/AppStoresContext';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';

const closeScanner = (): void => router.dismissTo('/');

export default function ScanRoute(): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  const { connectToCode } = useAppStores().connect;
  const { openAppSettings } = useServices().connect.systemSettings;
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraError, setHasCameraError] = useState(false);
  const handleCode = useCodeHandler((code) => {
    closeScanner();
    void connectToCode(code);
  });

  if (permission === null) return null;
  if (permission !== 'granted') {
    const action =
      permission === 'blocked'
        ? { label: t('connect.openSettings'), onPress: () => run(openAppSettings) }
        : { label: t('connect.scan.allow'), onPress: requestPermission };
    return <CameraUnavailable cause="refused" action={action} onClose={closeScanner} />;
  }
  if (hasCameraError) {
    const action = { label: t('common.retry'), onPress: () => setHasCameraError(false) };
    return <CameraUnavailable cause="error" action={action} onClose={closeScanner} />;
  }
  return <Viewfinder onCode={handleCode} onCameraError={() => setHasCameraError(true)} onClose={closeScanner} />;
}
