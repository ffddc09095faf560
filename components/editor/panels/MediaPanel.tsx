import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { MediaPickerSheet } from '@/components/media/MediaPickerSheet';
import { ImageDurationStepper } from '@/components/media/play/ImageDurationStepper';
import { ProgramThumbnail } from '@/components/programs/ProgramThumbnail';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useOptionalConnection } from '@/context/ConnectionContext';
import type { MediaLayer } from '@/domain/layer';
import { scaleModeSchema } from '@/domain/playRequest';
import { useLayerEditor } from '@/hooks/editor/useLayerEditor';
import { useMediaCatalog } from '@/hooks/editor/useMediaCatalog';
import { MediaItemList } from './MediaItemList';

const SCALE_PICTURE_SIZE = { width: 116, maxHeight: 64 };

interface MediaPanelProps {
  layer: MediaLayer;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function MediaPanel({ layer, scrollRef }: MediaPanelProps): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useLayerEditor(layer);
  const { isMissing } = useMediaCatalog();
  const connection = useOptionalConnection();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mediaIds, type, w, h } = layer;
  const missingCount = mediaIds.filter(isMissing).length;
  const setMediaIds = (ids: string[]): void => setFields({ mediaIds: ids });

  return (
    <>
      {missingCount > 0 && <Notice tone="warning" message={t('editor.media.missing', { count: missingCount })} />}
      {mediaIds.length > 0 && <MediaItemList layer={layer} scrollRef={scrollRef} onChange={setMediaIds} />}
      {connection ? (
        <Button
          variant="secondary"
          shape="pill"
          icon={Plus}
          label={t(`editor.media.choose.${type}`)}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Notice tone="link" message={t('editor.media.needsConnection')} />
      )}
      <Section title={t('editor.media.scale')}>
        <View role="radiogroup" aria-label={t('editor.media.scale')} className="flex-row gap-2">
          {scaleModeSchema.options.map((scale) => (
            <ChoiceCard
              key={scale}
              label={t(`editor.media.${scale}`)}
              hint={t(`editor.media.${scale}Hint`)}
              isSelected={scale === layer.scale}
              onPress={() => setFields({ scale })}
              className="flex-1"
            >
              <ProgramThumbnail
                program={{ canvasW: w, canvasH: h, layers: [{ ...layer, x: 0, y: 0, scale }] }}
                {...SCALE_PICTURE_SIZE}
              />
            </ChoiceCard>
          ))}
        </View>
      </Section>
      {layer.type === 'image' && (
        <ImageDurationStepper
          durationSec={layer.imageDurationSec}
          onChange={(imageDurationSec) => setFields({ imageDurationSec })}
        />
      )}
      <MediaPickerSheet
        isOpen={isPickerOpen}
        kind={type}
        initialIds={mediaIds}
        onClose={() => setIsPickerOpen(false)}
        onConfirm={setMediaIds}
      />
    </>
  );
}
