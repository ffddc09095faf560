import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SheetContent } from '@/components/ui/SheetContent';
import { Spinner } from '@/components/ui/Spinner';
import { MAX_CHROME_FONT_SCALE, Text } from '@/components/ui/Text';

const STEPS = ['joining', 'locating', 'signingIn'] as const;
const MARKER_CLASSES = { done: 'bg-success/15', current: 'bg-accent/15', waiting: 'bg-raised' };

type StepStatus = keyof typeof MARKER_CLASSES;

interface JoinProgressProps {
  ssid: string;
  currentStep: (typeof STEPS)[number];
  onCancel: () => void;
}

function getStepStatus(index: number, currentIndex: number): StepStatus {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'waiting';
}

function StepMarker({ status, number }: { status: StepStatus; number: number }): ReactNode {
  return (
    <View className={`h-9 w-9 items-center justify-center rounded-full ${MARKER_CLASSES[status]}`}>
      {status === 'done' && <Icon icon={Check} size={18} tone="success" />}
      {status === 'current' && <Spinner />}
      {status === 'waiting' && (
        <Text variant="detailStrong" tone="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {number}
        </Text>
      )}
    </View>
  );
}

export function JoinProgress({ ssid, currentStep, onCancel }: JoinProgressProps): ReactNode {
  const { t } = useTranslation();

  return (
    <SheetContent
      title={t('connect.hotspot.title', { ssid })}
      subtitle={t('connect.hotspot.subtitle')}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <View aria-live="polite" className="-mx-4">
        {STEPS.map((step, index) => {
          const status = getStepStatus(index, STEPS.indexOf(currentStep));
          return (
            <ListRow
              key={step}
              title={t(`connect.hotspot.steps.${step}`)}
              subtitle={t(`connect.hotspot.hints.${status === 'current' ? step : status}`)}
              tone={status === 'waiting' ? 'secondary' : 'foreground'}
              leading={<StepMarker status={status} number={index + 1} />}
            />
          );
        })}
      </View>
    </SheetContent>
  );
}
