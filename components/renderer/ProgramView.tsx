import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProgramContent } from '@/domain/program';
import { LayerView } from './LayerView';
import type { PlaybackProps } from './types';

export type DrawableProgram = Pick<ProgramContent, 'canvasW' | 'canvasH' | 'layers'>;

interface ProgramViewProps extends PlaybackProps {
  program: DrawableProgram;
  /** In points. The height follows the canvas. */
  width: number;
}

export function ProgramView({ program, width, ...playback }: ProgramViewProps): ReactElement {
  const scale = width / program.canvasW;
  const layers = [...program.layers].sort((first, second) => first.z - second.z);
  return (
    <View style={[styles.canvas, { width, height: program.canvasH * scale }]} testID="program-view" aria-hidden>
      {layers.map((layer) => (
        <View key={layer.id} style={[styles.layer, { left: layer.x * scale, top: layer.y * scale }]}>
          <LayerView layer={layer} scale={scale} {...playback} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: 'black', overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute' },
});
