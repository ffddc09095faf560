import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStatus } from '@/hooks/device/useStatus';

interface OutputFrameProps {
  maxHeight: number;
  testID: string;
  /** Fills the frame. */
  children: ReactNode;
}

/** A black rectangle with the output's aspect ratio, as wide as its parent and `maxHeight` allow. */
export function OutputFrame({ maxHeight, testID, children }: OutputFrameProps): ReactNode {
  const { width, height } = useStatus((status) => status.resolution);
  const aspectRatio = width / height;

  return (
    <View className="w-full self-center" style={{ maxWidth: maxHeight * aspectRatio }}>
      <View testID={testID} className="w-full overflow-hidden rounded-md bg-background" style={{ aspectRatio }}>
        {children}
        <View className="absolute inset-0 rounded-md border border-outline" />
      </View>
    </View>
  );
}
