import { type ReactElement, useLayoutEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, PixelRatio, StyleSheet, Text, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { isFullWidth, type MeasureSpan, type Span } from '@/domain/text/spans';
import { getSpanFontStyle, getSpanText, toFontSize, type Typeface } from './spanStyle';
import { getCachedWidth, requestWidths, storeWidth } from './widthCache';

const PROBE_FONT_SIZE = toFontSize(Math.ceil(64 * PixelRatio.get()));
/** Bounds the views and the texture memory that measuring a long text takes at one time. */
const MAX_PROBE_COUNT = 64;
const ESTIMATED_GRAPHEME_WIDTH_EM = 0.6;

interface Measurement<Layout> {
  layout: Layout;
  unmeasuredSpans: [cacheKey: string, span: Span][];
}

function computeWithCache<Layout>(
  typeface: Typeface,
  computeLayout: (measure: MeasureSpan) => Layout,
): Measurement<Layout> {
  const unmeasuredSpans = new Map<string, Span>();
  const layout = computeLayout((span) => {
    if (isFullWidth(span)) return 1;
    const cacheKey = `${typeface.font} ${typeface.italic} ${span.text}`;
    const width = getCachedWidth(cacheKey);
    if (width === undefined) unmeasuredSpans.set(cacheKey, span);
    return width ?? countGraphemes(span.text) * ESTIMATED_GRAPHEME_WIDTH_EM;
  });
  return { layout, unmeasuredSpans: [...unmeasuredSpans].slice(0, MAX_PROBE_COUNT) };
}

interface WidthProbesProps {
  spans: Measurement<unknown>['unmeasuredSpans'];
  typeface: Typeface;
  onMeasured: () => void;
}

function WidthProbes({ spans, typeface, onMeasured }: WidthProbesProps): ReactElement {
  const [ownSpans, setOwnSpans] = useState<typeof spans>([]);

  useLayoutEffect(() => {
    const cacheKeys = spans.map(([cacheKey]) => cacheKey);
    const { ownKeys, cancel } = requestWidths(cacheKeys, onMeasured);
    setOwnSpans(spans.filter(([cacheKey]) => ownKeys.includes(cacheKey)));
    return cancel;
  }, [spans, onMeasured]);

  function handleLayout(cacheKey: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A view on a hidden screen has no size; it is laid out again when the screen shows.
    if (layout.height === 0) return;
    storeWidth(cacheKey, layout.width / PROBE_FONT_SIZE);
  }

  return (
    <View style={styles.probes} aria-hidden>
      {ownSpans.map(([cacheKey, span]) => (
        <Text
          key={cacheKey}
          allowFontScaling={false}
          style={[styles.probe, getSpanFontStyle(span, typeface)]}
          onLayout={(event) => handleLayout(cacheKey, event)}
          testID="width-probe"
        >
          {getSpanText(span)}
        </Text>
      ))}
    </View>
  );
}

export interface MeasuredLayout<Layout> {
  layout: Layout;
  /** Invisible text that the caller renders. It is `null` once every width in `layout` is measured. */
  probes: ReactElement | null;
}

/**
 * Runs `computeLayout` with the widths that this platform gives to text. A span that is not measured yet gets an
 * estimate, and the layout runs again once it is. `computeLayout` must be memoized.
 */
export function useMeasuredLayout<Layout>(
  { font, italic }: Typeface,
  computeLayout: (measure: MeasureSpan) => Layout,
): MeasuredLayout<Layout> {
  const [cacheRevision, setCacheRevision] = useState(0);
  return useMemo(() => {
    const typeface = { font, italic };
    const { layout, unmeasuredSpans } = computeWithCache(typeface, computeLayout);
    const handleMeasured = (): void => setCacheRevision(cacheRevision + 1);
    const probes = <WidthProbes spans={unmeasuredSpans} typeface={typeface} onMeasured={handleMeasured} />;
    return { layout, probes: unmeasuredSpans.length > 0 ? probes : null };
  }, [font, italic, computeLayout, cacheRevision]);
}

const styles = StyleSheet.create({
  probes: { position: 'absolute', width: 100 * PROBE_FONT_SIZE, opacity: 0 },
  probe: { position: 'absolute', fontSize: PROBE_FONT_SIZE, lineHeight: PROBE_FONT_SIZE, includeFontPadding: false },
});
