import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeNotices } from '@/components/home/HomeNotices';
import { LevelSlider } from '@/components/home/LevelSlider';
import { NextSlotLine } from '@/components/home/NextSlotLine';
import { NowPlayingCard } from '@/components/home/NowPlayingCard';
import { RemoteButton } from '@/components/home/RemoteButton';
import { Card, Divider } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';

export default function HomeRoute(): ReactNode {
  return (
    <Screen>
      <HomeHeader />
      <ScrollView contentContainerClassName="gap-3 p-4 pb-20">
        <HomeNotices />
        <NowPlayingCard />
        <Card>
          <LevelSlider level="brightness" />
          <Divider />
          <LevelSlider level="volume" />
        </Card>
        <NextSlotLine />
      </ScrollView>
      <RemoteButton />
    </Screen>
  );
}
