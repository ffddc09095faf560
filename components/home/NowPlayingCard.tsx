import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useConnection } from '@/context/ConnectionContext';
import type { DeviceStatus } from '@/domain/deviceStatus';
import { usePlaybackOrigin } from '@/hooks/device/usePlaybackOrigin';
import { useStatus } from '@/hooks/device/useStatus';
import { useAction } from '@/hooks/useAction';
import { setPlaying, stopPlayback } from '@/stores/session/screenCommands';
import { ListPosition } from './ListPosition';
import { ScreenPreview } from './ScreenPreview';

const STATE_TONES = { playing: 'success', paused: 'warning', idle: 'secondary', off: 'secondary' } as const;

function getDisplayState({ power, playback }: DeviceStatus): keyof typeof STATE_TONES {
  if (!power.on) return 'off';
  if (playback.source.kind === 'idle') return 'idle';
  return playback.playing ? 'playing' : 'paused';
}

export function NowPlayingCard(): ReactNode {
  const { t } = useTranslation();
  const { status } = useConnection();
  const playAction = useAction();
  const stopAction = useAction();
  const { playing, currentName, source } = useStatus(({ playback }) => playback);
  const displayState = useStatus(getDisplayState);
  const origin = usePlaybackOrigin();
  const isIdle = source.kind === 'idle';

  function getTitle(): string {
    if (source.kind === 'testPattern') return t(`settings.patterns.${source.pattern}`);
    return isIdle ? t('home.idle.title') : currentName;
  }

  return (
    <Card className="gap-3 p-3.5">
      {displayState === 'playing' && (
        <LinearGradient colors={[`${colors.accent}24`, `${colors.accent}00`]} style={StyleSheet.absoluteFill} />
      )}
      <ScreenPreview />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5" aria-live="polite">
          <Text variant="label" tone={STATE_TONES[displayState]}>
            {t(`home.state.${displayState}`)}
          </Text>
          <Text testID="current-name" variant="heading" numberOfLines={2}>
            {getTitle()}
          </Text>
          {origin !== null && (
            <Text variant="detail" tone="secondary">
              {origin}
            </Text>
          )}
        </View>
        {!isIdle && source.kind !== 'schedule' && (
          <IconButton
            icon={Square}
            isIconFilled
            variant="raised"
            label={t('home.stop')}
            isBusy={stopAction.isBusy}
            onPress={() => stopAction.run(() => stopPlayback(status, source.kind))}
          />
        )}
        {!isIdle && source.kind !== 'testPattern' && (
          <IconButton
            icon={playing ? Pause : Play}
            isIconFilled
            isLarge
            variant="primary"
            label={t(playing ? 'home.pause' : 'home.play')}
            onPress={() => playAction.run(() => setPlaying(status, !playing))}
          />
        )}
      </View>
      {isIdle && <Button icon={Images} label={t('home.idle.action')} onPress={() => router.navigate('/media')} />}
      {source.kind === 'media' && source.request.mode === 'list' && (
        <ListPosition index={source.currentIndex} itemCount={source.request.mediaIds.length} />
      )}
    </Card>
  );
}
