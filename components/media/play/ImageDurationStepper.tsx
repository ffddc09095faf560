import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '@/components/ui/Stepper';
import { useFormat } from '@/context/FormatContext';
import { MAX_IMAGE_DURATION_SEC } from '@/domain/limits';

const DURATION_STEPS_SEC = [1, 2, 3, 5, 8, 10, 15, 20, 30, 45, 60, 120, 300, 600, 1800, MAX_IMAGE_DURATION_SEC];

interface ImageDurationStepperProps {
  durationSec: number;
  onChange: (durationSec: number) => void;
}

export function ImageDurationStepper({ durationSec, onChange }: ImageDurationStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();

  return (
    <Stepper
      label={t('media.play.imageDuration')}
      value={durationSec}
      valueText={formatDuration(durationSec)}
      steps={DURATION_STEPS_SEC}
      onChange={onChange}
    />
  );
}
