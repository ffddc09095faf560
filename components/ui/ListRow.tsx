import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text, type Tone } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** Must not hold a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  subtitle,
  tone,
  leading,
  trailing,
  onPress,
  isChecked,
  isDisabled,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant={subtitle ? 'strong' : 'body'} tone={isDisabled ? 'muted' : tone}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-raised`}
    >
      {content}
    </Pressable>
  );
}
