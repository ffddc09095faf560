import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAppStores } from '@/context/AppStoresContext';

/** The progress of a request that has no row or sheet to show it: a typed address or a scanned LAN code. */
export function SignInProgress(): ReactNode {
  const { t } = useTranslation();
  const { request, isBusy, passwordPrompt, cancel } = useStore(useAppStores().connect.signIn);
  if (!isBusy || passwordPrompt || !(request?.origin === 'manual' || request?.origin === 'scan')) return null;

  return (
    <View aria-live="polite" className="flex-row items-center gap-3 border-t border-border bg-card py-1 pl-4 pr-2">
      <Spinner />
      <Text variant="detailStrong" numberOfLines={2} className="flex-1">
        {t('connect.row.connectingTo', { device: request.name })}
      </Text>
      <Button variant="link" label={t('common.cancel')} onPress={cancel} />
    </View>
  );
}
