import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Layer } from '@/domain/layer';
import { useLayerActions } from '@/hooks/editor/useLayerActions';
import { ClockPanel } from './ClockPanel';
import { MediaPanel } from './MediaPanel';
import { MotionPanel } from './MotionPanel';
import { PositionPanel } from './PositionPanel';
import { TextPanel } from './TextPanel';

interface LayerTabsProps {
  layer: Layer;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

interface Tab {
  name: 'text' | 'motion' | 'clock' | 'media' | 'position';
  panel: ReactNode;
}

function listContentTabs({ layer, scrollRef }: LayerTabsProps): [Tab, ...Tab[]] {
  switch (layer.type) {
    case 'image':
    case 'video':
      return [{ name: 'media', panel: <MediaPanel layer={layer} scrollRef={scrollRef} /> }];
    case 'text':
      return [{ name: 'text', panel: <TextPanel layer={layer} /> }];
    case 'scroll':
      return [
        { name: 'text', panel: <TextPanel layer={layer} /> },
        { name: 'motion', panel: <MotionPanel layer={layer} /> },
      ];
    case 'clock':
      return [{ name: 'clock', panel: <ClockPanel layer={layer} /> }];
  }
}

export function LayerTabs(props: LayerTabsProps): ReactNode {
  const { layer } = props;
  const { t } = useTranslation();
  const { duplicateLayer, deleteLayer } = useLayerActions();
  const tabs: [Tab, ...Tab[]] = [
    ...listContentTabs(props),
    { name: 'position', panel: <PositionPanel layer={layer} /> },
  ];
  const [tabName, setTabName] = useState(tabs[0].name);
  const buttonProps = { variant: 'secondary', shape: 'pill', className: 'flex-1' } as const;

  return (
    <>
      <SegmentedControl
        label={t('editor.tabs.label')}
        options={tabs.map(({ name }) => ({ value: name, label: t(`editor.tabs.${name}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabs.find(({ name }) => name === tabName)?.panel}
      <Divider />
      <View className="flex-row gap-2">
        <Button
          icon={Copy}
          label={t('editor.layers.duplicate')}
          onPress={() => duplicateLayer(layer)}
          {...buttonProps}
        />
        <Button
          icon={Trash2}
          label={t('common.delete')}
          accessibilityLabel={t('editor.layers.delete')}
          onPress={() => deleteLayer(layer)}
          {...buttonProps}
        />
      </View>
    </>
  );
}
