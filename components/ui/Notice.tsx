import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const TONE_CLASSES = {
  link: 'border-accent/30 bg-accent/10',
  warning: 'border-warning/30 bg-warning/10',
  error: 'border-error/30 bg-error/10',
};

interface NoticeProps {
  tone: keyof typeof TONE_CLASSES;
  message: string;
  icon?: IconSource;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
}

/** An inline message. Its action sits beside a short message and wraps under a long one. */
export function Notice({ tone, message, icon, action }: NoticeProps): ReactNode {
  const widthClass = useIsLargeText() ? 'min-w-full' : 'min-w-[55%]';

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row flex-wrap items-center justify-end rounded-field border px-3 ${TONE_CLASSES[tone]}`}
    >
      <View className={`flex-1 flex-row items-center gap-2.5 py-2.5 ${widthClass}`}>
        <Icon icon={icon ?? (tone === 'link' ? Info : TriangleAlert)} size={18} tone={tone} />
        <Text variant="detail" className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button variant="link" className="-mr-1" {...action} />}
    </View>
  );
}
