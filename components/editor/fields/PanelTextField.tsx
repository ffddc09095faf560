import { useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '@/components/ui/TextField';
import { useReportFocusedField } from '../panels/PanelScrollView';

/** A text field that the property panel keeps above the keyboard. */
export function PanelTextField({ onBlur, ...props }: Omit<ComponentProps<typeof TextField>, 'onFocus'>): ReactNode {
  const fieldRef = useRef<View>(null);
  const reportFocusedField = useReportFocusedField();

  return (
    <View ref={fieldRef} collapsable={false}>
      <TextField
        {...props}
        onFocus={() => reportFocusedField(fieldRef.current)}
        onBlur={(event) => {
          reportFocusedField(null);
          onBlur?.(event);
        }}
      />
    </View>
  );
}
