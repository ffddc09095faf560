import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import type { MediaSource } from '@/services/mediaSource';

interface SourceImageProps {
  source: MediaSource;
  contentFit: 'contain' | 'cover';
  testID: string;
  /** Blanks the view when it changes. Without it, the previous image stays until the next one has loaded. */
  recyclingKey?: string;
}

/** An image from a device that fills its parent. */
export function SourceImage({ source, ...imageProps }: SourceImageProps): ReactElement {
  const loadableSource = useServices().mediaSource.useLoadableSource(source);
  return <Image source={loadableSource} style={StyleSheet.absoluteFill} accessibilityLabel="" {...imageProps} />;
}
