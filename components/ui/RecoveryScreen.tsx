import type { ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shown after a render error. The stores live above the router, so sessions and drafts survive it. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen hasBottomInset>
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon={LifeBuoy} title={t('common.recovery.title')} message={t('common.recovery.message')}>
          <Button shape="pill" label={t('common.recovery.action')} onPress={retry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
