import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useEditorState, useEditorStore } from '@/context/EditorContext';
import { updateLayer } from '@/domain/editor/design';
import { getFrame } from '@/domain/editor/frame';
import { getFitScale, getProjection } from '@/domain/editor/viewport';
import type { Frame } from '@/domain/layer';
import { getSelectedLayer } from '@/stores/editor/editorStore';
import { CanvasStage } from './CanvasStage';
import { CanvasBorder, SelectionOverlay, SnapGuides } from './overlays';
import { useCamera } from './useCamera';
import { useCanvasGestures } from './useCanvasGestures';

/** The free points beside the canvas that a button needs in order to cover no handle. */
const BUTTON_CLEARANCE = 56;

interface EditorCanvasProps {
  width: number;
  height: number;
  /** The canvas has taken the room of the property panel. */
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export function EditorCanvas({ width, height, isExpanded, onToggleExpanded }: EditorCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { selectLayer, editDesign } = useEditorStore().getState();
  const { canvasW, canvasH, layers } = useEditorState((state) => state.history.present);
  const selectedLayer = useEditorState(getSelectedLayer);
  const viewport = useMemo(() => ({ width, height, canvasW, canvasH }), [width, height, canvasW, canvasH]);
  const { camera, zoom, setZoom, toggleZoom } = useCamera(viewport);
  const projection = useDerivedValue(() => getProjection(camera.get(), viewport));

  const { gesture, liveDrag } = useCanvasGestures({
    viewport,
    camera,
    layers: useMemo(() => layers.map((layer) => ({ id: layer.id, ...getFrame(layer) })), [layers]),
    selectedLayerId: selectedLayer?.id ?? null,
    onDragStart: selectLayer,
    onDrop: useCallback(
      (layerId: string, frame: Frame) => editDesign((design) => updateLayer(design, layerId, frame)),
      [editDesign],
    ),
    onTap: useCallback(
      (layerId: string | null) => {
        Keyboard.dismiss();
        selectLayer(layerId);
      },
      [selectLayer],
    ),
    onPinchEnd: setZoom,
    onDoubleTap: useCallback(
      (layerId: string | null) => toggleZoom(layers.find(({ id }) => id === layerId)),
      [layers, toggleZoom],
    ),
  });

  const fitScale = getFitScale(viewport);
  const hasRoomBeside = (width - canvasW * fitScale) / 2 >= BUTTON_CLEARANCE;
  const hasRoomBelow = (height - canvasH * fitScale) / 2 >= BUTTON_CLEARANCE;

  return (
    <View style={{ height }}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('editor.canvas.label', { width: canvasW, height: canvasH })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          testID="editor-canvas"
        >
          <View aria-hidden className="pointer-events-none flex-1">
            <CanvasBorder canvas={viewport} projection={projection} />
            <CanvasStage projection={projection} restingScale={fitScale * zoom} liveDrag={liveDrag} />
            {layers.length === 0 && (
              <View className="flex-1 items-center justify-center">
                <Text variant="caption" tone="muted" isTabular allowFontScaling={false}>
                  {`${canvasW} × ${canvasH}`}
                </Text>
              </View>
            )}
            {selectedLayer && <SelectionOverlay layer={selectedLayer} projection={projection} liveDrag={liveDrag} />}
            <SnapGuides projection={projection} liveDrag={liveDrag} />
          </View>
        </View>
      </GestureDetector>
      {(hasRoomBeside || isExpanded) && (
        <IconButton
          variant="raised"
          icon={isExpanded ? Minimize2 : Maximize2}
          label={t(isExpanded ? 'editor.canvas.shrink' : 'editor.canvas.expand')}
          onPress={onToggleExpanded}
          className="absolute bottom-1 left-1"
        />
      )}
      {(hasRoomBeside || hasRoomBelow || zoom > 1) && (
        <IconButton
          variant="raised"
          icon={zoom > 1 ? ZoomOut : ZoomIn}
          label={t(zoom > 1 ? 'editor.canvas.fit' : 'editor.canvas.zoomIn')}
          onPress={() => toggleZoom(selectedLayer)}
          className="absolute bottom-1 right-1"
        />
      )}
    </View>
  );
}
