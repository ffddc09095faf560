import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayerOf } from '@/domain/layer';
import { AnalogClock } from '../AnalogClock';
import type { PlaybackProps } from '../types';

interface ClockLayerViewProps extends Pick<PlaybackProps, 'motion' | 'getWallClockMs'> {
  layer: LayerOf<'clock'>;
  scale: number;
}

export function ClockLayerView({ layer, scale, ...playback }: ClockLayerViewProps): ReactElement {
  const diameterPx = Math.min(layer.w, layer.h);
  return (
    <View style={styles.centered}>
      <AnalogClock appearance={layer} size={diameterPx * scale} diameterPx={diameterPx} {...playback} />
    </View>
  );
}

const styles = StyleSheet.create({ centered: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
