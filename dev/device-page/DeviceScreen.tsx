import isEqual from 'fast-deep-equal';
import { memo, useCallback, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { OutputView } from '@/components/renderer/OutputView';
import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';
import type { MediaItem } from '@/domain/media';
import type { ResolveMedia } from '@/services/mediaSource';
import type { DeviceSnapshot } from '../fake-device/control/controlProtocol';
import { getMediaSource } from './controlClient';

const STAGE_PADDING = 24;
const BEZEL_WIDTH = 6;
const MAX_WINDOW_HEIGHT_FRACTION = 0.75;

type OutputProps = Omit<ComponentProps<typeof OutputView>, 'resolveMedia'> & { media: MediaItem[] };

/** Compares its props by value, because every poll brings new objects with the same content. */
const Output = memo(function Output({ media, ...props }: OutputProps): ReactNode {
  const resolveMedia = useCallback<ResolveMedia>(
    (mediaId) => {
      const item = media.find(({ id }) => id === mediaId);
      if (!item) return undefined;
      const { deviceId } = item;
      return {
        item,
        file: getMediaSource(deviceId, mediaId, 'file'),
        thumbnail: getMediaSource(deviceId, mediaId, 'thumbnail'),
      };
    },
    [media],
  );
  return <OutputView {...props} resolveMedia={resolveMedia} />;
}, isEqual);

interface DeviceScreenProps {
  snapshot: DeviceSnapshot;
  isSoundOn: boolean;
  getWallClockMs: () => number;
}

export function DeviceScreen({ snapshot, isSoundOn, getWallClockMs }: DeviceScreenProps): ReactNode {
  const { playback, power, resolution } = snapshot.status;
  const [stageWidth, setStageWidth] = useState(0);
  const maxWidth = stageWidth - 2 * (STAGE_PADDING + BEZEL_WIDTH);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const scale = Math.min(1, maxWidth / resolution.width, maxHeight / resolution.height);
  const size = { width: resolution.width * scale, height: resolution.height * scale };

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStageWidth(nativeEvent.layout.width)}>
      {scale > 0 && (
        <>
          <View style={styles.bezel}>
            <View testID="device-screen" role="img" aria-label="LED screen" style={[styles.screen, size]}>
              {power.on && !snapshot.isRestarting && (
                <View testID="device-screen-light" style={{ opacity: playback.brightness / 100 }}>
                  <Output
                    source={playback.source}
                    resolution={resolution}
                    width={size.width}
                    program={snapshot.program}
                    media={snapshot.media}
                    isPlaying={playback.playing}
                    volume={isSoundOn ? playback.volume : undefined}
                    getWallClockMs={getWallClockMs}
                  />
                </View>
              )}
            </View>
          </View>
          <Text variant="detail" tone="secondary" isTabular>
            {resolution.width} × {resolution.height} ·{' '}
            {scale === 1 ? 'actual size' : `shown at ${Math.round(scale * 100)}%`}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    gap: 12,
    paddingTop: STAGE_PADDING,
    paddingBottom: 12,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  bezel: { padding: BEZEL_WIDTH, borderRadius: BEZEL_WIDTH, backgroundColor: colors.raised },
  screen: { backgroundColor: 'black', overflow: 'hidden' },
});
