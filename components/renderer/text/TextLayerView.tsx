import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { layerFonts } from '@/constants/layerFonts';
import type { LayerOf } from '@/domain/layer';

interface TextLayerViewProps {
  layer: LayerOf<'text' | 'scroll'>;
  scale: number;
  onOverflowChange?: (layerId: string, isOverflowing: boolean) => void;
}

export function TextLayerView({ layer, scale }: TextLayerViewProps): ReactElement {
  const font = layerFonts[layer.font];
  const fontFamily = layer.italic ? font.italicFamily : font.regularFamily;
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: layer.backgroundColor ?? undefined }}>
      <Text style={{ fontFamily, fontSize: layer.fontSize * scale, color: layer.color }}>{layer.text}</Text>
    </View>
  );
}
