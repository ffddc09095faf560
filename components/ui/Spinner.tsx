import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/theme';
import type { Tone } from './Text';

export function Spinner({ tone = 'link' }: { tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[tone]} />;
}
