import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useEditorState } from '@/context/EditorContext';
import { useLayerActions } from '@/hooks/editor/useLayerActions';
import { LayerTypeList } from '../LayerTypeList';
import { useLayerAdder } from '../useLayerAdder';

export function NoSelectionPanel(): ReactNode {
  const { t } = useTranslation();
  const state = useEditorState(({ history }) => (history.present.layers.length === 0 ? 'empty' : 'unselected'));
  const { getRefusal } = useLayerActions();
  const { startAdding, mediaPicker } = useLayerAdder();

  return (
    <View className="gap-1 pt-1">
      <Text role="heading" variant="heading">
        {t(`editor.${state}.title`)}
      </Text>
      <Text variant="detail" tone="secondary" className="pb-1">
        {t(`editor.${state}.message`)}
      </Text>
      <LayerTypeList getRefusal={getRefusal} onChoose={startAdding} />
      {mediaPicker}
    </View>
  );
}
