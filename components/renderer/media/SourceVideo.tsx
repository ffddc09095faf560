import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import type { MediaSource } from '@/services/mediaSource';
import { SourceImage } from './SourceImage';

interface SourceVideoProps {
  source: MediaSource;
  /** Shown until the first frame has loaded. */
  poster: MediaSource;
  contentFit: 'contain' | 'cover';
  isPlaying: boolean;
  testID: string;
  volume?: number;
  /** Without it, the video loops. */
  onEnd?: () => void;
}

function configurePlayer(player: VideoPlayer, { volume, loop }: { volume: number; loop: boolean }): void {
  player.loop = loop;
  player.muted = volume === 0;
  player.volume = volume / 100;
  // Several layers play at once, and none may interrupt another or the operator's own audio.
  player.audioMixingMode = 'mixWithOthers';
}

function LoadedVideo(props: SourceVideoProps & { onFirstFrame: () => void }): ReactElement {
  const { source, contentFit, isPlaying, volume = 0, onEnd, onFirstFrame } = props;
  const player = useVideoPlayer({ uri: source.uri, headers: source.headers });
  const loop = onEnd === undefined;

  useEffect(() => configurePlayer(player, { volume, loop }), [player, volume, loop]);

  useEffect(() => {
    if (!isPlaying) return player.pause();
    player.play();
    // expo-video pauses when the app leaves the foreground and does not resume.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && player.play());
    return () => subscription.remove();
  }, [player, isPlaying]);

  useEffect(() => {
    if (!onEnd) return;
    const subscription = player.addListener('playToEnd', onEnd);
    return () => subscription.remove();
  }, [player, onEnd]);

  return (
    <VideoView
      onFirstFrameRender={onFirstFrame}
      player={player}
      contentFit={contentFit}
      style={styles.video}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default SurfaceView ignores clipping, transforms and the order of overlapping layers.
      surfaceType="textureView"
    />
  );
}

/** A video from a device that fills its parent. */
export function SourceVideo(props: SourceVideoProps): ReactElement {
  const loadableSource = useServices().mediaSource.useLoadableSource(props.source);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  return (
    <View style={StyleSheet.absoluteFill} testID={props.testID}>
      {!hasFirstFrame && <SourceImage source={props.poster} contentFit={props.contentFit} testID="video-poster" />}
      {loadableSource && <LoadedVideo {...props} source={loadableSource} onFirstFrame={() => setHasFirstFrame(true)} />}
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
