import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { StatusDot } from './StatusDot';
import { MAX_CHROME_FONT_SCALE, Text, type Tone } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Draws a dot of this tone before the subtitle. */
  statusTone?: Tone;
  leading?: ReactNode;
  /** Adds a Back button and uses the smaller title of a pushed screen. */
  onBack?: () => void;
  /** The header's actions. */
  children?: ReactNode;
}

export function Header({ title, subtitle, statusTone, leading, onBack, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

  return (
    <View
      className={`flex-row items-center border-b border-border px-4 ${onBack ? 'gap-1 py-2' : 'min-h-[72px] gap-3 py-3'}`}
    >
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} className="-ml-3" />}
      {leading}
      <View className="flex-1">
        <Text role="heading" variant={onBack ? 'heading' : 'title'} {...textProps}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <View className="flex-row items-center gap-1.5">
            {statusTone && <StatusDot tone={statusTone} />}
            <Text variant="detail" tone="secondary" className="shrink" {...textProps}>
              {subtitle}
            </Text>
          </View>
        )}
      </View>
      {children && <View className="flex-row items-center gap-2">{children}</View>}
    </View>
  );
}
