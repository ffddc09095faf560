import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeasuredLayout } from '@/components/renderer/text/useMeasuredLayout';
import { Notice } from '@/components/ui/Notice';
import { findFittingFontSize } from '@/domain/editor/fitText';
import type { LayerOf } from '@/domain/layer';
import type { MeasureSpan } from '@/domain/text/spans';
import { useLayerEditor } from '@/hooks/editor/useLayerEditor';

/** Warns that a text layer overflows, and offers the size that fits. The canvas has measured its glyphs. */
export function OverflowNotice({ layer }: { layer: LayerOf<'text'> }): ReactNode {
  const { t } = useTranslation();
  const { setFields } = useLayerEditor(layer);
  const computeFontSize = useCallback((measure: MeasureSpan) => findFittingFontSize(layer, measure), [layer]);
  const fontSize = useMeasuredLayout(layer, computeFontSize).layout;
  const action =
    fontSize === null ? undefined : { label: t('editor.text.shrink'), onPress: () => setFields({ fontSize }) };

  return <Notice tone="warning" message={t('editor.text.overflow')} action={action} />;
}
