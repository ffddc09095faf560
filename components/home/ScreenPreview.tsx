import { useIsFocused } from '@react-navigation/native';
import PowerOff from 'lucide-react-native/icons/power-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { OutputView } from '@/components/renderer/OutputView';
import { FittedBox } from '@/components/ui/FittedBox';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import { useConnection } from '@/context/ConnectionContext';
import { useOnScreenProgram } from '@/hooks/device/useOnScreenProgram';
import { useStatus } from '@/hooks/device/useStatus';
import { useResolveMedia } from '@/hooks/media/useResolveMedia';

const MAX_WINDOW_HEIGHT_FRACTION = 0.36;
const LED_PITCH = 3;

/** The dark gaps between LEDs. */
function LedMask(): ReactNode {
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id="led" width={LED_PITCH} height={LED_PITCH} patternUnits="userSpaceOnUse">
            <Path
              d={`M0 0H${LED_PITCH}M0 0V${LED_PITCH}`}
              stroke={colors.background}
              strokeOpacity={0.3}
              strokeWidth={1.2}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#led)" />
      </Svg>
    </View>
  );
}

/** What the device shows now, in the shape of its output. */
export function ScreenPreview(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const resolveMedia = useResolveMedia();
  const { getWallClockMs } = useConnection().status.getState();
  const source = useStatus((status) => status.playback.source);
  const isPlaying = useStatus((status) => status.playback.playing);
  const isPoweredOn = useStatus((status) => status.power.on);
  const resolution = useStatus((status) => status.resolution);
  const program = useOnScreenProgram();

  return (
    <FittedBox aspectRatio={resolution.width / resolution.height} maxHeight={maxHeight}>
      {(width) => (
        <View accessible role="img" aria-label={t('home.previewLabel')} className="overflow-hidden rounded-md">
          <OutputView
            source={isPoweredOn ? source : { kind: 'idle' }}
            program={program}
            resolution={resolution}
            width={width}
            isPlaying={isPlaying && isFocused}
            resolveMedia={resolveMedia}
            getWallClockMs={getWallClockMs}
            usesThumbnails
          />
          <LedMask />
          <View className="absolute inset-0 items-center justify-center rounded-md border border-border">
            {!isPoweredOn && (
              <Icon
                icon={PowerOff}
                tone="muted"
                size={Math.min(32, (width * resolution.height) / resolution.width - 6)}
              />
            )}
          </View>
        </View>
      )}
    </FittedBox>
  );
}
