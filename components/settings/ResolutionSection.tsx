import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useConnection } from '@/context/ConnectionContext';
import { useFormat } from '@/context/FormatContext';
import { useToast } from '@/context/ToastContext';
import { findResolutionViolation, type Resolution } from '@/domain/resolution';
import { createResolutionFormSchema } from '@/domain/resolutionForm';
import { parsePixelCount } from '@/domain/typedValues';
import { useStatus } from '@/hooks/device/useStatus';
import { playSuccessHaptic } from '@/hooks/haptics';
import { useAction } from '@/hooks/useAction';
import { applyResolution } from '@/stores/session/screenCommands';

export function ResolutionSection(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const showToast = useToast();
  const { run, isBusy } = useAction();
  const connection = useConnection();
  const { device } = connection;
  const current = useStatus((status) => status.resolution);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createResolutionFormSchema(device)),
    values: { width: String(current.width), height: String(current.height) },
  });
  const texts = useWatch({ control, name: ['width', 'height'] });
  const [width = null, height = null] = texts.map(parsePixelCount);
  const isComplete = width !== null && height !== null;
  const violation = isComplete ? findResolutionViolation({ width, height }, device) : null;
  const pixelCount = isComplete ? width * height : 0;
  const isUnchanged = width === current.width && height === current.height;
  const invalidFields = {
    width: width === null || (violation !== null && !violation.rule.endsWith('Height')),
    height: height === null || (violation !== null && !violation.rule.endsWith('Width')),
  };

  async function submitResolution(resolution: Resolution): Promise<void> {
    Keyboard.dismiss();
    const isRestarting = await applyResolution(connection, resolution);
    playSuccessHaptic();
    const description = isRestarting ? t('home.restarting') : undefined;
    showToast({ tone: 'success', title: t('settings.resolution.applied', resolution), description });
  }

  const renderField = (name: 'width' | 'height'): ReactNode => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <TextField
          className="flex-1"
          label={t(`settings.resolution.${name}`)}
          inputMode="numeric"
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          isInvalid={invalidFields[name]}
        />
      )}
    />
  );

  return (
    <Section title={t('settings.resolution.title')}>
      <Card className="gap-3 p-3.5">
        <View className="flex-row items-center gap-2.5">
          {renderField('width')}
          <Text aria-hidden tone="secondary">
            ×
          </Text>
          {renderField('height')}
        </View>
        {!isComplete && <Notice tone="error" message={t('settings.resolution.errors.notInteger')} />}
        {violation && (
          <Notice
            tone="error"
            message={t(`settings.resolution.errors.${violation.rule}`, {
              limit: violation.rule === 'maxPixels' ? formatNumber(violation.limit) : violation.limit,
            })}
          />
        )}
        <View className="gap-1.5">
          <ProgressBar
            label={t('settings.resolution.loadLabel')}
            fraction={pixelCount / device.maxPixels}
            color={pixelCount > device.maxPixels ? 'error' : 'accent'}
          />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="detail" tone="secondary" isTabular>
              {t('settings.resolution.load', {
                pixels: formatNumber(pixelCount),
                maxPixels: formatNumber(device.maxPixels),
              })}
            </Text>
            <Text variant="detail" tone="secondary" isTabular>
              {t('settings.resolution.current', current)}
            </Text>
          </View>
        </View>
        {isUnchanged && (
          <Text variant="detail" tone="secondary">
            {t('settings.resolution.hint')}
          </Text>
        )}
        <Button
          label={t('settings.resolution.apply')}
          isBusy={isBusy}
          isDisabled={!isComplete || violation !== null || isUnchanged}
          onPress={handleSubmit((resolution) => run(() => submitResolution(resolution)))}
        />
      </Card>
    </Section>
  );
}
