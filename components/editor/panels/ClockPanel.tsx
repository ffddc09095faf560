import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalogClock } from '@/components/renderer/AnalogClock';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CLOCK_FACES, type LayerOf } from '@/domain/layer';
import { useLayerEditor } from '@/hooks/editor/useLayerEditor';
import { ChoiceGrid } from '../fields/ChoiceGrid';
import { ColorField } from '../fields/ColorField';
import { FontField } from '../fields/FontField';
import { SwitchField } from '../fields/SwitchField';

const FACE_PICTURE_SIZE = 52;

interface ClockPanelProps {
  layer: LayerOf<'clock'>;
}

function AnalogFields({ layer }: ClockPanelProps): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useLayerEditor(layer);

  return (
    <>
      <ChoiceGrid
        label={t('editor.clock.face')}
        options={CLOCK_FACES}
        value={layer.clockFace}
        getLabel={(face) => t(`editor.clock.faces.${face}`)}
        renderPicture={(clockFace) => <AnalogClock appearance={{ ...layer, clockFace }} size={FACE_PICTURE_SIZE} />}
        onChange={(clockFace) => setFields({ clockFace })}
      />
      <ColorField layer={layer} field="color" label={t('editor.color.hands')} />
      <SwitchField
        label={t('editor.clock.secondHand')}
        value={layer.showSeconds}
        onChange={(showSeconds) => setFields({ showSeconds })}
      />
      {layer.showSeconds && <ColorField layer={layer} field="secondHandColor" label={t('editor.color.secondHand')} />}
      <ColorField layer={layer} field="backgroundColor" label={t('editor.color.dial')} />
      {layer.clockFace === 'numerals' && (
        <FontField value={layer.font} sample="12" onChange={(font) => setFields({ font })} />
      )}
    </>
  );
}

function DigitalFields({ layer }: ClockPanelProps): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useLayerEditor(layer);

  return (
    <>
      <FontField value={layer.font} sample="10:08" onChange={(font) => setFields({ font })} />
      <SegmentedControl
        label={t('editor.clock.hourFormat')}
        options={[
          { value: '12', label: t('editor.clock.twelveHour') },
          { value: '24', label: t('editor.clock.twentyFourHour') },
        ]}
        value={layer.hourFormat}
        onChange={(hourFormat) => setFields({ hourFormat })}
      />
      <SwitchField
        label={t('editor.clock.seconds')}
        value={layer.showSeconds}
        onChange={(showSeconds) => setFields({ showSeconds })}
      />
      <SwitchField
        label={t('editor.clock.date')}
        value={layer.showDate}
        onChange={(showDate) => setFields({ showDate })}
      />
      <ColorField layer={layer} field="color" label={t('editor.color.text')} />
      <ColorField layer={layer} field="backgroundColor" label={t('editor.color.background')} />
    </>
  );
}

export function ClockPanel({ layer }: ClockPanelProps): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useLayerEditor(layer);

  return (
    <>
      <SegmentedControl
        label={t('editor.clock.style')}
        options={[
          { value: 'analog', label: t('editor.clock.analog'), icon: Clock },
          { value: 'digital', label: t('editor.clock.digital'), icon: Hash },
        ]}
        value={layer.clockStyle}
        onChange={(clockStyle) => setFields({ clockStyle })}
      />
      {layer.clockStyle === 'analog' ? <AnalogFields layer={layer} /> : <DigitalFields layer={layer} />}
    </>
  );
}
