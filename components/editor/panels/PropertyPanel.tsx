import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useEditorState } from '@/context/EditorContext';
import type { Layer } from '@/domain/layer';
import { getSelectedLayer } from '@/stores/editor/editorStore';
import { DraftNotices } from './DraftNotices';
import { LayerTabs } from './LayerTabs';
import { NoSelectionPanel } from './NoSelectionPanel';
import { PanelScrollView } from './PanelScrollView';

function ScrollingPanel({ layer }: { layer: Layer | undefined }): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <PanelScrollView scrollRef={scrollRef}>
      <DraftNotices />
      {layer ? <LayerTabs layer={layer} scrollRef={scrollRef} /> : <NoSelectionPanel />}
    </PanelScrollView>
  );
}

/** The properties of the selected layer. Each layer's panel starts at its top. */
export function PropertyPanel(): ReactNode {
  const layer = useEditorState(getSelectedLayer);
  return <ScrollingPanel key={layer?.id} layer={layer} />;
}
