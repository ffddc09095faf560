import type { ReactNode } from 'react';
import { MediaLibrary } from '@/components/media/MediaLibrary';
import { Screen } from '@/components/ui/Screen';

export default function MediaRoute(): ReactNode {
  return (
    <Screen>
      <MediaLibrary />
    </Screen>
  );
}
