import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Hides its content from screen readers while a sheet or a dialog covers it. `aria-modal` does not: TalkBack ignores
 * it, and VoiceOver skips only the siblings of the modal view.
 */
export function CoverableView({ isCovered, ...props }: ViewProps & { isCovered: boolean }): ReactNode {
  return (
    <View
      // A flattened view would be created on the first change, and its children would move into it.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}
