import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useEditorState } from '@/context/EditorContext';
import { getViewportHeight } from '@/domain/editor/viewport';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { LayerBar } from './LayerBar';
import { PropertyPanel } from './panels/PropertyPanel';

/** The share of the height above the keyboard that the canvas may take from the panel. */
const MAX_CANVAS_SHARE = 0.32;

/** The canvas stays in view; with the keyboard open, the layer bar and the footer give their room to the panel. */
export function EditorLayout(): ReactNode {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const { left, right, top } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const canvasW = useEditorState((state) => state.history.present.canvasW);
  const canvasH = useEditorState((state) => state.history.present.canvasH);
  const [isExpanded, setIsExpanded] = useState(false);
  const [expandedHeight, setExpandedHeight] = useState<number | null>(null);

  const isTyping = keyboardHeight > 0;
  const width = Math.min(windowWidth - left - right, MAX_CONTENT_WIDTH);
  const maxHeight = (windowHeight - top - keyboardHeight) * MAX_CANVAS_SHARE;
  const height = getViewportHeight({ canvasW, canvasH }, width, maxHeight);

  return (
    <View className="flex-1" style={{ paddingBottom: keyboardHeight }} testID="editor-layout">
      <EditorHeader isTyping={isTyping} />
      <View
        className={`overflow-hidden border-b border-border bg-card ${isExpanded ? 'flex-1' : ''}`}
        onLayout={({ nativeEvent }) => setExpandedHeight(nativeEvent.layout.height)}
      >
        <EditorCanvas
          width={width}
          height={isExpanded ? (expandedHeight ?? height) : height}
          isExpanded={isExpanded}
          onToggleExpanded={() => setIsExpanded(!isExpanded)}
        />
      </View>
      <View className={isTyping ? 'hidden' : ''}>
        <LayerBar />
      </View>
      <View className={`overflow-hidden bg-card ${isExpanded ? '' : 'flex-1'} ${isTyping ? '' : 'rounded-t-sheet'}`}>
        {!isExpanded && <PropertyPanel />}
        <View className={isTyping ? 'hidden' : ''}>
          <EditorFooter />
        </View>
      </View>
    </View>
  );
}
