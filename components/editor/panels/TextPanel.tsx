import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Slider } from '@/components/ui/Slider';
import { useEditorState } from '@/context/EditorContext';
import { MIN_FONT_SIZE_PX } from '@/domain/editor/fitText';
import type { LayerOf } from '@/domain/layer';
import { useLayerEditor } from '@/hooks/editor/useLayerEditor';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { ColorField } from '../fields/ColorField';
import { FontField } from '../fields/FontField';
import { LayerTextField } from '../fields/LayerTextField';
import { PixelField } from '../fields/PixelField';
import { SwitchField } from '../fields/SwitchField';
import { OverflowNotice } from './OverflowNotice';
import { ReducedTextNotice } from './ReducedTextNotice';

const ALIGNMENTS = [
  { value: 'left', icon: TextAlignStart },
  { value: 'center', icon: TextAlignCenter },
  { value: 'right', icon: TextAlignEnd },
] as const;

/** The text and its style, for a text layer and for scrolling text. */
export function TextPanel({ layer }: { layer: LayerOf<'text' | 'scroll'> }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { setFields, adjustFields, endStep } = useLayerEditor(layer);
  const isOverflowing = useEditorState((state) => state.overflowingLayerIds.includes(layer.id));
  const canvasH = useEditorState((state) => state.history.present.canvasH);
  const shortSide = useEditorState(({ history: { present } }) => Math.min(present.canvasW, present.canvasH));
  const sizeProps = { label: t('editor.text.size'), value: layer.fontSize, min: MIN_FONT_SIZE_PX };

  return (
    <>
      <LayerTextField value={layer.text} onChange={(text) => adjustFields({ text })} onChangeEnd={endStep} />
      <View className="flex-row items-start gap-3">
        <PixelField
          {...sizeProps}
          max={canvasH}
          onCommit={(fontSize) => setFields({ fontSize })}
          className={isLargeText ? 'w-40' : 'w-28'}
        />
        <View className="flex-1 pt-1">
          <Slider
            {...sizeProps}
            max={shortSide}
            onChange={(fontSize) => adjustFields({ fontSize })}
            onChangeEnd={endStep}
          />
        </View>
      </View>
      {layer.type === 'text' && isOverflowing && <OverflowNotice layer={layer} />}
      {layer.type === 'scroll' && <ReducedTextNotice layer={layer} />}
      <FontField value={layer.font} isItalic={layer.italic} onChange={(font) => setFields({ font })} />
      <SwitchField label={t('editor.text.italic')} value={layer.italic} onChange={(italic) => setFields({ italic })} />
      {layer.type === 'text' && (
        <SegmentedControl
          label={t('editor.text.alignment')}
          options={ALIGNMENTS.map((option) => ({ ...option, label: t(`editor.text.align.${option.value}`) }))}
          value={layer.align}
          onChange={(align) => setFields({ align })}
        />
      )}
      <ColorField layer={layer} field="color" label={t('editor.color.text')} />
      <ColorField layer={layer} field="backgroundColor" label={t('editor.color.background')} />
    </>
  );
}
