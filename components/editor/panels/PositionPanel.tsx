import AlignCenterHorizontal from 'lucide-react-native/icons/align-center-horizontal';
import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import AlignEndHorizontal from 'lucide-react-native/icons/align-end-horizontal';
import AlignEndVertical from 'lucide-react-native/icons/align-end-vertical';
import AlignStartHorizontal from 'lucide-react-native/icons/align-start-horizontal';
import AlignStartVertical from 'lucide-react-native/icons/align-start-vertical';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { IconSource } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { useEditorState } from '@/context/EditorContext';
import { ALIGNMENTS, getAlignedPosition, MIN_LAYER_SIZE_PX, type Alignment } from '@/domain/editor/frame';
import type { Frame, Layer } from '@/domain/layer';
import { useLayerEditor } from '@/hooks/editor/useLayerEditor';
import { PixelField } from '../fields/PixelField';

const ALIGNMENT_ICONS: Record<Alignment, IconSource> = {
  left: AlignStartVertical,
  center: AlignCenterVertical,
  right: AlignEndVertical,
  top: AlignStartHorizontal,
  middle: AlignCenterHorizontal,
  bottom: AlignEndHorizontal,
};

const NUDGES = [
  { direction: 'left', icon: ChevronLeft, axis: 'x', offset: -1 },
  { direction: 'up', icon: ChevronUp, axis: 'y', offset: -1 },
  { direction: 'down', icon: ChevronDown, axis: 'y', offset: 1 },
  { direction: 'right', icon: ChevronRight, axis: 'x', offset: 1 },
] as const;

const FIELD_ROWS = [
  ['x', 'y'],
  ['w', 'h'],
] as const;

/** Moves and sizes a layer without a drag, which also serves a screen reader. */
export function PositionPanel({ layer }: { layer: Layer }): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useLayerEditor(layer);
  const design = useEditorState((state) => state.history.present);
  const { canvasW, canvasH } = design;
  const ranges: Record<keyof Frame, { min: number; max: number }> = {
    x: { min: 0, max: canvasW - layer.w },
    y: { min: 0, max: canvasH - layer.h },
    w: { min: MIN_LAYER_SIZE_PX, max: canvasW },
    h: { min: MIN_LAYER_SIZE_PX, max: canvasH },
  };

  return (
    <>
      <View className="gap-2">
        {FIELD_ROWS.map((fields) => (
          <View key={fields[0]} className="flex-row gap-2">
            {fields.map((field) => (
              <PixelField
                key={field}
                label={t(`editor.position.${field}`)}
                value={layer[field]}
                {...ranges[field]}
                onCommit={(value) => setFields({ [field]: value })}
                className="flex-1"
              />
            ))}
          </View>
        ))}
      </View>
      <Section title={t('editor.position.align')}>
        <View className="flex-row justify-between rounded-field border border-border bg-background px-1">
          {ALIGNMENTS.map((alignment) => (
            <IconButton
              key={alignment}
              icon={ALIGNMENT_ICONS[alignment]}
              label={t(`editor.position.alignments.${alignment}`)}
              onPress={() => setFields(getAlignedPosition(layer, alignment, design))}
              className="grow"
            />
          ))}
        </View>
      </Section>
      <Section title={t('editor.position.nudge')}>
        <View className="flex-row justify-between rounded-field border border-border bg-background px-1">
          {NUDGES.map(({ direction, icon, axis, offset }) => (
            <IconButton
              key={direction}
              icon={icon}
              label={t(`editor.position.nudges.${direction}`)}
              isDisabled={layer[axis] === (offset < 0 ? 0 : ranges[axis].max)}
              onPress={() => setFields({ [axis]: layer[axis] + offset })}
              className="grow"
            />
          ))}
        </View>
      </Section>
      <Button
        variant="secondary"
        shape="pill"
        icon={Maximize}
        label={t('editor.position.fillScreen')}
        onPress={() => setFields({ x: 0, y: 0, w: canvasW, h: canvasH })}
      />
    </>
  );
}
