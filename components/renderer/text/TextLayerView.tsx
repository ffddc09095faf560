import { type ReactElement, useCallback, useEffect } from 'react';
import type { LayerOf } from '@/domain/layer';
import type { MeasureSpan } from '@/domain/text/spans';
import { layOutTextBlock } from '@/domain/text/textBlock';
import { SpanText } from './SpanText';
import { useMeasuredLayout } from './useMeasuredLayout';

interface TextLayerViewProps {
  layer: LayerOf<'text'>;
  scale: number;
  onOverflowChange?: (layerId: string, isOverflowing: boolean) => void;
}

export function TextLayerView({ layer, scale, onOverflowChange }: TextLayerViewProps): ReactElement {
  const computeLayout = useCallback((measure: MeasureSpan) => layOutTextBlock(layer, measure), [layer]);
  const { layout, probes } = useMeasuredLayout(layer, computeLayout);
  const fontSize = layer.fontSize * scale;
  const appearance = { font: layer.font, italic: layer.italic, color: layer.color, fontSize };
  const isMeasured = probes === null;

  useEffect(() => {
    if (isMeasured) onOverflowChange?.(layer.id, layout.isOverflowing);
  }, [isMeasured, layer.id, layout.isOverflowing, onOverflowChange]);

  return (
    <>
      {layout.runs.map((run, index) => (
        <SpanText
          key={index}
          span={run}
          appearance={appearance}
          centerX={(run.left + run.width / 2) * fontSize}
          centerY={run.centerY * fontSize}
        />
      ))}
      {probes}
    </>
  );
}
