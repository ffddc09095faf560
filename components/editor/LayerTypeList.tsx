import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { LayerType } from '@/domain/layer';
import { LAYER_ICONS } from './layerIcons';

const LAYER_TYPES: LayerType[] = ['text', 'scroll', 'clock', 'image', 'video'];

interface LayerTypeListProps {
  getRefusal: (type: LayerType) => string | undefined;
  onChoose: (type: LayerType) => void;
}

/** The types of layer that can be added. One that is at its limit says so in place of its description. */
export function LayerTypeList({ getRefusal, onChoose }: LayerTypeListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="-mx-4">
      {LAYER_TYPES.map((type) => {
        const refusal = getRefusal(type);
        return (
          <ListRow
            key={type}
            title={t(`editor.types.${type}.name`)}
            subtitle={refusal ?? t(`editor.types.${type}.description`)}
            leading={<IconTile icon={LAYER_ICONS[type]} tone={refusal ? 'muted' : 'link'} />}
            isDisabled={refusal !== undefined}
            onPress={() => onChoose(type)}
          />
        );
      })}
    </View>
  );
}
