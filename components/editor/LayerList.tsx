import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { ProgramThumbnail } from '@/components/programs/ProgramThumbnail';
import { IconButton } from '@/components/ui/IconButton';
import { SheetContent } from '@/components/ui/SheetContent';
import { SortableList } from '@/components/ui/SortableList';
import { Text } from '@/components/ui/Text';
import type { Layer } from '@/domain/layer';
import type { LayerActions } from '@/hooks/editor/useLayerActions';
import type { LayerInfo } from '@/hooks/editor/useLayerInfo';

const THUMBNAIL_SIZE = { width: 56, maxHeight: 40 };

interface LayerListProps {
  /** From front to back. */
  infos: LayerInfo[];
  selectedLayerId: string | null;
  actions: LayerActions;
  onSelect: (layerId: string) => void;
}

function LayerThumbnail({ layer }: { layer: Layer }): ReactNode {
  const program = useMemo(() => {
    // Only the start of a long ticker is large enough to recognize.
    const w = layer.type === 'scroll' ? Math.min(layer.w, 2 * layer.h) : layer.w;
    return { canvasW: w, canvasH: layer.h, layers: [{ ...layer, x: 0, y: 0, w }] };
  }, [layer]);
  return <ProgramThumbnail program={program} {...THUMBNAIL_SIZE} />;
}

/** The content of the layer list sheet. */
export function LayerList({ infos, selectedLayerId, actions, onSelect }: LayerListProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const renderRow = ({ layer, name, warning }: LayerInfo): ReactNode => (
    <>
      <Pressable
        role="radio"
        aria-checked={layer.id === selectedLayerId}
        onPress={() => onSelect(layer.id)}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-1 pl-2 active:opacity-70"
      >
        <LayerThumbnail layer={layer} />
        <View className="flex-1">
          <Text variant="strong" tone={layer.id === selectedLayerId ? 'link' : 'foreground'} numberOfLines={1}>
            {name}
          </Text>
          <Text variant="detail" tone={warning ? 'warning' : 'secondary'} numberOfLines={1}>
            {warning ?? t(`editor.types.${layer.type}.name`)}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={Copy}
        tone="secondary"
        label={t('editor.layers.duplicateNamed', { name })}
        onPress={() => actions.duplicateLayer(layer)}
      />
      <IconButton
        icon={Trash2}
        tone="secondary"
        label={t('editor.layers.deleteNamed', { name })}
        onPress={() => actions.deleteLayer(layer)}
      />
    </>
  );

  return (
    <SheetContent
      title={t('editor.layers.title')}
      subtitle={t(infos.length > 0 ? 'editor.layers.orderHint' : 'editor.layers.none')}
      scrollRef={scrollRef}
    >
      <View className="-mx-2">
        <SortableList
          items={infos}
          getKey={({ layer }) => layer.id}
          getLabel={({ name }) => name}
          renderItem={renderRow}
          onReorder={(ordered) => actions.reorderLayers(ordered.map(({ layer }) => layer.id).reverse())}
          scrollRef={scrollRef}
        />
      </View>
    </SheetContent>
  );
}
