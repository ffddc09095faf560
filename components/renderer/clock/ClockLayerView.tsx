import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPhoneWallClockMs } from '@/domain/clock/clockTime';
import type { LayerOf } from '@/domain/layer';
import { AnalogClock } from '../AnalogClock';
import type { PlaybackProps } from '../types';
import { LiveDigitalClock, StillDigitalClock } from './DigitalClock';

interface ClockLayerViewProps extends Pick<PlaybackProps, 'motion' | 'getWallClockMs'> {
  layer: LayerOf<'clock'>;
  scale: number;
}

export function ClockLayerView(props: ClockLayerViewProps): ReactElement {
  const { layer, scale, motion, getWallClockMs = getPhoneWallClockMs } = props;

  if (layer.clockStyle === 'analog') {
    const diameterPx = Math.min(layer.w, layer.h);
    return (
      <View style={styles.centered}>
        <AnalogClock
          appearance={layer}
          size={diameterPx * scale}
          diameterPx={diameterPx}
          motion={motion}
          getWallClockMs={getWallClockMs}
        />
      </View>
    );
  }
  if (motion === 'still') return <StillDigitalClock layer={layer} scale={scale} />;
  return (
    <LiveDigitalClock layer={layer} scale={scale} getWallClockMs={getWallClockMs} isRunning={motion === 'playing'} />
  );
}

const styles = StyleSheet.create({ centered: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
