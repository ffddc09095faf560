import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Text } from '../ui/Text';
import { BLOCK_FILL_ALPHA } from './gridGeometry';

const LINE_HEIGHT = 13;
const VERTICAL_PADDING = 5;
/** Height of a block that holds one line of text. */
export const MIN_BLOCK_HEIGHT = LINE_HEIGHT + VERTICAL_PADDING;

interface SlotBlockProps {
  name: string;
  label: string;
  color: string;
  fontSize: number;
  top: number;
  height: number;
  isConflicting: boolean;
  onPress: () => void;
}

export function SlotBlock(props: SlotBlockProps): ReactNode {
  const { name, label, fontSize, top, height, isConflicting, onPress } = props;
  const color = isConflicting ? colors.error : props.color;

  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={isConflicting ? 'schedule-conflict' : undefined}
      onPress={() => onPress()}
      className="absolute inset-x-px overflow-hidden rounded-md border-t-2 px-0.5 pt-0.5 active:opacity-70"
      style={{ top, height: height - 1, borderColor: color, backgroundColor: color + BLOCK_FILL_ALPHA }}
    >
      <Text
        variant="captionStrong"
        numberOfLines={Math.floor((height - VERTICAL_PADDING) / LINE_HEIGHT)}
        maxFontSizeMultiplier={1}
        style={{ color, fontSize, lineHeight: LINE_HEIGHT, letterSpacing: -0.2 }}
      >
        {name}
      </Text>
      {isConflicting && <View className="absolute inset-0 rounded-b-md border-2 border-t-0 border-error" />}
    </Pressable>
  );
}
