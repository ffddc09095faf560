import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SheetContent } from '@/components/ui/SheetContent';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { HotspotCode } from '@/domain/network/scanCode';
import { useAction } from '@/hooks/useAction';
import type { ManualJoinReason } from '@/stores/connect/hotspotStore';

interface ManualJoinProps {
  code: HotspotCode;
  reason: ManualJoinReason;
  isChecking: boolean;
  onCheck: () => void;
}

function CopyableValue({ label, value, copyLabel }: { label: string; value: string; copyLabel: string }): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  const showToast = useToast();

  async function copyValue(): Promise<void> {
    if (await setStringAsync(value)) showToast({ tone: 'success', title: t('connect.hotspot.manual.copied') });
  }

  return (
    <View className="flex-row items-center gap-2 py-3 pl-4 pr-1.5">
      <View className="flex-1">
        <Text variant="detail" tone="secondary">
          {label}
        </Text>
        <Text variant="button" selectable>
          {value}
        </Text>
      </View>
      <IconButton icon={Copy} tone="link" label={copyLabel} onPress={() => run(copyValue)} />
    </View>
  );
}

export function ManualJoin({ code, reason, isChecking, onCheck }: ManualJoinProps): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  const { openWifiSettings } = useServices().connect.systemSettings;

  return (
    <SheetContent
      title={t('connect.hotspot.manual.title')}
      subtitle={t('connect.hotspot.manual.message')}
      footer={
        <>
          <Button label={t('connect.openWifiSettings')} onPress={() => run(openWifiSettings)} />
          <Button
            variant="link"
            label={t(isChecking ? 'connect.hotspot.manual.checking' : 'connect.hotspot.manual.check')}
            isBusy={isChecking}
            onPress={onCheck}
          />
        </>
      }
    >
      {reason !== 'chosen' && <Notice tone="warning" message={t(`connect.hotspot.reasons.${reason}`)} />}
      <View className="rounded-card border border-border bg-background">
        <CopyableValue
          label={t('connect.hotspot.manual.name')}
          value={code.ssid}
          copyLabel={t('connect.hotspot.manual.copyName')}
        />
        {code.password !== '' && (
          <>
            <Divider />
            <CopyableValue
              label={t('connect.hotspot.manual.password')}
              value={code.password}
              copyLabel={t('connect.hotspot.manual.copyPassword')}
            />
          </>
        )}
      </View>
    </SheetContent>
  );
}
