import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { IconSource } from '@/components/ui/Icon';
import { useAppStores } from '@/context/AppStoresContext';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';

export type DiscoveryProblem = 'noDevices' | 'noWifi';

interface ProblemContent {
  icon: IconSource;
  title: string;
  message: string;
  action: { label: string; icon: IconSource; onPress: () => void };
}

export function useProblemContent(problem: DiscoveryProblem): ProblemContent {
  const { t } = useTranslation();
  const { run } = useAction();
  const { searchAgain } = useAppStores().connect.discovery.getState();
  const { openWifiSettings } = useServices().connect.systemSettings;
  const text = { title: t(`connect.${problem}.title`), message: t(`connect.${problem}.message`) };

  if (problem === 'noDevices') {
    return { ...text, icon: SearchX, action: { label: t('common.retry'), icon: RefreshCw, onPress: searchAgain } };
  }
  const action = { label: t('connect.openWifiSettings'), icon: Wifi, onPress: () => void run(openWifiSettings) };
  return { ...text, icon: WifiOff, action };
}
