import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaybackSource } from '@/domain/deviceStatus';
import type { Resolution } from '@/domain/resolution';
import { MediaView } from './MediaView';
import { type DrawableProgram, ProgramView } from './ProgramView';
import { TestPatternView } from './TestPatternView';
import type { PlaybackProps } from './types';

interface OutputViewProps extends Omit<PlaybackProps, 'motion'> {
  source: PlaybackSource;
  resolution: Resolution;
  /** In points. The height follows `resolution`. */
  width: number;
  /** The stored program that a `program` or `schedule` source names. The output is black without it. */
  program?: DrawableProgram | null;
  isPlaying: boolean;
}

function OutputContent(props: OutputViewProps): ReactElement | null {
  const { source, resolution, width, program: storedProgram, isPlaying, ...playback } = props;
  const motion = isPlaying ? 'playing' : 'paused';

  if (source.kind === 'idle') return null;
  if (source.kind === 'testPattern') {
    return <TestPatternView pattern={source.pattern} resolution={resolution} scale={width / resolution.width} />;
  }
  if (source.kind === 'media') {
    const mediaId = source.request.mediaIds[source.currentIndex];
    const media = mediaId === undefined ? undefined : playback.resolveMedia(mediaId);
    return media ? <MediaView media={media} scale={source.request.scale} motion={motion} {...playback} /> : null;
  }

  const program = source.kind === 'preview' ? source.program : storedProgram;
  if (!program) return null;
  const widthRatio = Math.min(1, program.canvasW / program.canvasH / (resolution.width / resolution.height));
  return <ProgramView program={program} width={width * widthRatio} motion={motion} {...playback} />;
}

/** What a device shows for `source`. */
export function OutputView(props: OutputViewProps): ReactElement {
  const { width, resolution } = props;
  const height = (width * resolution.height) / resolution.width;
  return (
    <View style={[styles.output, { width, height }]} testID="output-view" aria-hidden>
      <OutputContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  output: { alignItems: 'center', justifyContent: 'center', backgroundColor: 'black', overflow: 'hidden' },
});
