import { useFocusEffect } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectFooter } from '@/components/connect/ConnectFooter';
import { DeviceList } from '@/components/connect/DeviceList';
import { HotspotSheet } from '@/components/connect/hotspot/HotspotSheet';
import { PasswordSheet } from '@/components/connect/PasswordSheet';
import { SignInProgress } from '@/components/connect/SignInProgress';
import { useSignInFailureToast } from '@/components/connect/useSignInErrors';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { useAppStores } from '@/context/AppStoresContext';

export default function ConnectRoute(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);

  useFocusEffect(useAppStores().connect.activate);
  useSignInFailureToast();

  return (
    <Screen hasBottomInset>
      <Header title="Dotcast" subtitle={t('connect.subtitle')} leading={<Logo size={44} />}>
        <IconButton
          variant="raised"
          icon={Languages}
          label={t('common.language.title')}
          onPress={() => setIsLanguageOpen(true)}
        />
      </Header>
      {/* The view measures itself inside its parent, which starts below the top inset. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        <DeviceList />
        <SignInProgress />
        <ConnectFooter />
      </KeyboardAvoidingView>
      <PasswordSheet />
      <HotspotSheet />
      <LanguageSheet isOpen={isLanguageOpen} onClose={() => setIsLanguageOpen(false)} />
    </Screen>
  );
}
