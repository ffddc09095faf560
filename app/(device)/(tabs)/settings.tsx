import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppSection } from '@/components/settings/AppSection';
import { ClockSection } from '@/components/settings/ClockSection';
import { DeviceSection } from '@/components/settings/DeviceSection';
import { PowerSection } from '@/components/settings/PowerSection';
import { ResolutionSection } from '@/components/settings/ResolutionSection';
import { TestPatternSection } from '@/components/settings/TestPatternSection';
import { DeviceHeader } from '@/components/ui/DeviceHeader';
import { Screen } from '@/components/ui/Screen';
import { useConnection } from '@/context/ConnectionContext';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { device } = useConnection();

  return (
    <Screen>
      <DeviceHeader title={t('common.tabs.settings')} detail={device.model} />
      <KeyboardAwareScrollView
        bottomOffset={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ padding: 16, gap: 20 }}
      >
        <ResolutionSection />
        <PowerSection />
        <ClockSection />
        <TestPatternSection />
        <DeviceSection />
        <AppSection />
      </KeyboardAwareScrollView>
    </Screen>
  );
}
