import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { useRequiredContext } from '@/context/useRequiredContext';

const FIELD_MARGIN = 8;

const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

/** Returns the function through which a field reports that it has the focus, or `null` when it loses it. */
export function useReportFocusedField(): (field: View | null) => void {
  return useRequiredContext(FocusedFieldContext, 'FocusedFieldContext');
}

interface PanelScrollViewProps {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  children: ReactNode;
}

/**
 * Scrolls the focused field to its top when the keyboard takes part of its height. A keyboard-aware scroll view
 * cannot do this: it measures the field before the canvas above has made room.
 */
export function PanelScrollView({ scrollRef, children }: PanelScrollViewProps): ReactNode {
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View | null>(null);
  const reportFocusedField = useCallback((field: View | null) => void (focusedField.current = field), []);

  function revealFocusedField(): void {
    if (!contentRef.current) return;
    focusedField.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top - FIELD_MARGIN }),
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      style={{ flex: 1 }}
      testID="property-panel"
    >
      <View ref={contentRef} collapsable={false} className="gap-4 p-4 pt-3.5">
        <FocusedFieldContext value={reportFocusedField}>{children}</FocusedFieldContext>
      </View>
    </Animated.ScrollView>
  );
}
