import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';

export function SwitchField(props: ComponentProps<typeof Switch>): ReactNode {
  return (
    <View className="-my-1.5 flex-row items-center gap-3">
      <Text aria-hidden variant="strong" className="flex-1">
        {props.label}
      </Text>
      <Switch {...props} />
    </View>
  );
}
