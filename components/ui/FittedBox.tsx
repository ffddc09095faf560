import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface FittedBoxProps {
  aspectRatio: number;
  maxHeight: number;
  /** Receives the largest width at which the aspect ratio fits. */
  children: (width: number) => ReactNode;
}

/** Centres content of a fixed aspect ratio in the available width. */
export function FittedBox({ aspectRatio, maxHeight, children }: FittedBoxProps): ReactNode {
  const [width, setWidth] = useState(0);

  return (
    <View
      testID="fitted-box"
      className="w-full self-center"
      // Yoga derives the height from the width before it applies `maxWidth`, so both limits are needed.
      style={{ aspectRatio, maxHeight, maxWidth: maxHeight * aspectRatio }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <View className="absolute">{children(width)}</View>}
    </View>
  );
}
