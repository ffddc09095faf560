import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaView } from '@/components/renderer/MediaView';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import type { MediaItem } from '@/domain/media';
import { findScaleExample } from '@/domain/playDraft';
import { scaleModeSchema, type ScaleMode } from '@/domain/playRequest';
import { useStatus } from '@/hooks/device/useStatus';
import { useResolveMedia } from '@/hooks/media/useResolveMedia';
import { OutputFrame } from './OutputFrame';

const MAX_PICTURE_HEIGHT = 84;
/** From this aspect ratio on, a picture of half the sheet's width is too low to read, so the cards stack. */
const MIN_STRIP_ASPECT_RATIO = 6;

interface ScaleChoiceProps {
  items: MediaItem[];
  scale: ScaleMode;
  onChange: (scale: ScaleMode) => void;
}

/** Fit and Fill, each drawn with one of `items` on the output's shape. */
export function ScaleChoice({ items, scale, onChange }: ScaleChoiceProps): ReactNode {
  const { t } = useTranslation();
  const resolveMedia = useResolveMedia();
  const resolution = useStatus((status) => status.resolution);
  const example = findScaleExample(items, resolution);
  const media = example && resolveMedia(example.id);
  const isStrip = resolution.width / resolution.height >= MIN_STRIP_ASPECT_RATIO;

  return (
    <View role="radiogroup" aria-label={t('media.play.scale')} className={`gap-2 ${isStrip ? '' : 'flex-row'}`}>
      {scaleModeSchema.options.map((option) => (
        <ChoiceCard
          key={option}
          label={t(`media.play.${option}`)}
          hint={t(`media.play.${option}Hint`)}
          isSelected={option === scale}
          onPress={() => onChange(option)}
          className={isStrip ? '' : 'flex-1'}
        >
          <View className="w-full px-1.5 py-0.5">
            <OutputFrame testID={`scale-picture-${option}`} maxHeight={MAX_PICTURE_HEIGHT}>
              {media && <MediaView media={media} scale={option} motion="still" />}
            </OutputFrame>
          </View>
        </ChoiceCard>
      ))}
    </View>
  );
}
