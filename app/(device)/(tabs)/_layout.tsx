import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar, TABS } from '@/components/ui/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
