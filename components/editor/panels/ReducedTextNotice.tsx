import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useScrollLayout } from '@/components/renderer/scroll/useScrollLayout';
import { Notice } from '@/components/ui/Notice';
import type { LayerOf } from '@/domain/layer';

/** Explains why scrolling text is drawn smaller than its font size. The canvas measures the glyphs. */
export function ReducedTextNotice({ layer }: { layer: LayerOf<'scroll'> }): ReactNode {
  const { t } = useTranslation();
  const size = Math.round(useScrollLayout(layer).layout.fontSize);
  return size < layer.fontSize && <Notice tone="link" message={t('editor.text.reduced', { size })} />;
}
