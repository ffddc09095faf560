import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Circle from 'lucide-react-native/icons/circle';
import Diamond from 'lucide-react-native/icons/diamond';
import Rabbit from 'lucide-react-native/icons/rabbit';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Triangle from 'lucide-react-native/icons/triangle';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconSource } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { MAX_SCROLL_SPEED, MIN_SCROLL_SPEED, SCROLL_PATHS, type LayerOf, type ScrollPath } from '@/domain/layer';
import { useLayerEditor } from '@/hooks/editor/useLayerEditor';
import { ChoiceGrid } from '../fields/ChoiceGrid';
import { ReducedTextNotice } from './ReducedTextNotice';

const PATH_ICONS: Record<ScrollPath, IconSource> = {
  left: ArrowLeft,
  right: ArrowRight,
  up: ArrowUp,
  down: ArrowDown,
  ellipse: Circle,
  rectangle: RectangleHorizontal,
  triangle: Triangle,
  diamond: Diamond,
};

export function MotionPanel({ layer }: { layer: LayerOf<'scroll'> }): ReactNode {
  const { t } = useTranslation();
  const { setFields, adjustFields, endStep } = useLayerEditor(layer);

  return (
    <>
      <Section title={t('editor.motion.path')}>
        <ChoiceGrid
          label={t('editor.motion.path')}
          options={SCROLL_PATHS}
          value={layer.scrollPath}
          getLabel={(path) => t(`editor.motion.paths.${path}`)}
          renderPicture={(path) => (
            <Icon icon={PATH_ICONS[path]} size={22} tone={path === layer.scrollPath ? 'foreground' : 'secondary'} />
          )}
          onChange={(scrollPath) => setFields({ scrollPath })}
        />
      </Section>
      <Section
        title={t('editor.motion.speed')}
        trailing={
          <Text variant="strong" isTabular>
            {layer.speed}
          </Text>
        }
      >
        <View className="-mt-2 flex-row items-center gap-2">
          <Icon icon={Turtle} tone="secondary" />
          <Slider
            label={t('editor.motion.speed')}
            value={layer.speed}
            min={MIN_SCROLL_SPEED}
            max={MAX_SCROLL_SPEED}
            onChange={(speed) => adjustFields({ speed })}
            onChangeEnd={endStep}
          />
          <Icon icon={Rabbit} tone="secondary" />
        </View>
      </Section>
      <ReducedTextNotice layer={layer} />
    </>
  );
}
