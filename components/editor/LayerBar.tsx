import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { colors } from '@/constants/theme';
import { useEditorState } from '@/context/EditorContext';
import { getExcerpt } from '@/domain/editor/excerpt';
import { useLayerActions } from '@/hooks/editor/useLayerActions';
import { useLayerInfo, type LayerInfo } from '@/hooks/editor/useLayerInfo';
import { EdgeFades } from './EdgeFades';
import { LAYER_ICONS } from './layerIcons';
import { LayerList } from './LayerList';
import { LayerTypeList } from './LayerTypeList';
import { useLayerAdder } from './useLayerAdder';
import { useRevealSelected } from './useRevealSelected';

const MAX_CHIP_LABEL_LENGTH = 16;

/** The row of layer chips, with the buttons that add a layer and open the layer list. */
export function LayerBar(): ReactNode {
  const { t } = useTranslation();
  const infos = useLayerInfo();
  const selectedLayerId = useEditorState((state) => state.selectedLayerId);
  const selectLayer = useEditorState((state) => state.selectLayer);
  const actions = useLayerActions();
  const { startAdding, mediaPicker } = useLayerAdder();
  const selectedIndex = infos.findIndex(({ layer }) => layer.id === selectedLayerId);
  const { scrollProps, contentRef, selectedRef } = useRevealSelected(selectedIndex);
  const [openSheet, setOpenSheet] = useState<'add' | 'list' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  /** The type names a layer until a second layer has it. */
  function getChipLabel({ layer, name }: LayerInfo): string {
    const isOnlyOfType = infos.every((other) => other.layer === layer || other.layer.type !== layer.type);
    return isOnlyOfType ? t(`editor.types.${layer.type}.shortName`) : getExcerpt(name, MAX_CHIP_LABEL_LENGTH);
  }

  return (
    <View className="flex-row items-center gap-2 py-1 pl-4 pr-1">
      <Chip icon={Plus} label={t('editor.layers.add')} onPress={() => setOpenSheet('add')} />
      <View className="-mx-2 flex-1">
        <ScrollView {...scrollProps}>
          <View
            ref={contentRef}
            collapsable={false}
            role="radiogroup"
            aria-label={t('editor.layers.title')}
            className="flex-row gap-2 pl-2 pr-4"
          >
            {infos.map((info, index) => (
              <View key={info.layer.id} ref={index === selectedIndex ? selectedRef : undefined} collapsable={false}>
                <Chip
                  icon={info.warning ? TriangleAlert : LAYER_ICONS[info.layer.type]}
                  label={getChipLabel(info)}
                  isSelected={index === selectedIndex}
                  onPress={() => selectLayer(info.layer.id)}
                />
              </View>
            ))}
          </View>
        </ScrollView>
        <EdgeFades color={colors.background} />
      </View>
      <IconButton
        icon={Layers}
        label={t('editor.layers.openList')}
        isDisabled={infos.length === 0}
        onPress={() => setOpenSheet('list')}
      />

      <Sheet isOpen={openSheet === 'add'} onClose={closeSheet}>
        <SheetContent title={t('editor.layers.addTitle')}>
          <LayerTypeList
            getRefusal={actions.getRefusal}
            onChoose={(type) => {
              closeSheet();
              startAdding(type);
            }}
          />
        </SheetContent>
      </Sheet>
      <Sheet isOpen={openSheet === 'list'} onClose={closeSheet}>
        <LayerList
          infos={infos}
          selectedLayerId={selectedLayerId}
          actions={actions}
          onSelect={(layerId) => {
            closeSheet();
            selectLayer(layerId);
          }}
        />
      </Sheet>
      {mediaPicker}
    </View>
  );
}
