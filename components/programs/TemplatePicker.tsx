import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DrawableProgram } from '@/components/renderer/ProgramView';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Icon } from '@/components/ui/Icon';
import { clampNumber } from '@/domain/clampNumber';
import { TEMPLATE_IDS, type TemplateId } from '@/domain/programs/templates';
import type { Resolution } from '@/domain/resolution';
import { ProgramThumbnail } from './ProgramThumbnail';

const CARD_GAP = 8;
/** A card's border and the padding around its picture, on both sides. */
const CARD_INSET = 18;
const MAX_PICTURE_HEIGHT = 132;
const MIN_PICTURE_HEIGHT = 24;

interface TemplatePickerProps {
  resolution: Resolution;
  getDesign: (templateId: TemplateId) => DrawableProgram;
  value: TemplateId;
  onChange: (templateId: TemplateId) => void;
}

/** A strip needs the whole width to be legible, and posters fit three to a row. */
function getColumnCount(aspectRatio: number): number {
  if (aspectRatio > 4) return 1;
  return aspectRatio > 1 ? 2 : 3;
}

export function TemplatePicker({ resolution, getDesign, value, onChange }: TemplatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [gridWidth, setGridWidth] = useState(0);
  const aspectRatio = resolution.width / resolution.height;
  const columnCount = getColumnCount(aspectRatio);
  const cardWidth = Math.floor((gridWidth - CARD_GAP * (columnCount - 1)) / columnCount);
  const pictureWidth = cardWidth - CARD_INSET;
  const pictureHeight = clampNumber(pictureWidth / aspectRatio, MIN_PICTURE_HEIGHT, MAX_PICTURE_HEIGHT);

  return (
    <View
      role="radiogroup"
      aria-label={t('programs.create.template')}
      className="flex-row flex-wrap"
      style={{ gap: CARD_GAP }}
      onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
    >
      {TEMPLATE_IDS.map((templateId) => (
        <View key={templateId} style={gridWidth > 0 && { width: cardWidth }}>
          <ChoiceCard
            label={t(`programs.template.${templateId}`)}
            isSelected={templateId === value}
            onPress={() => onChange(templateId)}
            className="grow"
          >
            {gridWidth > 0 && (
              <View className="items-center justify-center">
                <ProgramThumbnail program={getDesign(templateId)} width={pictureWidth} maxHeight={pictureHeight} />
                {templateId === 'blank' && (
                  <View className="absolute">
                    <Icon icon={Plus} tone="secondary" />
                  </View>
                )}
              </View>
            )}
          </ChoiceCard>
        </View>
      ))}
    </View>
  );
}
