import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return <View className={`overflow-hidden rounded-card border border-border bg-card ${className}`} {...props} />;
}

export function Divider(): ReactNode {
  return <PaperDivider bold />;
}
