import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Monitor from 'lucide-react-native/icons/monitor';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useDeviceName } from '@/hooks/programs/useDeviceName';
import type { ProgramGroup } from '@/hooks/programs/useProgramGroups';
import { getOfflineListPath } from '@/hooks/programs/useProgramRoutes';
import { ProgramThumbnail } from './ProgramThumbnail';

const THUMBNAIL_GAP = 8;
const MIN_THUMBNAIL_WIDTH = 120;
const MIN_THUMBNAIL_COUNT = 3;

/** One device in the list of all programs on the phone, with its latest programs as pictures. */
export function ProgramGroupCard({ group }: { group: ProgramGroup }): ReactNode {
  const { t } = useTranslation();
  const { deviceId, programs, skippedRecords, deviceSummary } = group;
  const name = useDeviceName(deviceId);
  const [rowWidth, setRowWidth] = useState(0);
  const thumbnailCount = Math.max(Math.floor(rowWidth / MIN_THUMBNAIL_WIDTH), MIN_THUMBNAIL_COUNT);
  const width = (rowWidth - THUMBNAIL_GAP * (thumbnailCount - 1)) / thumbnailCount;
  const unsentCount = programs.filter(({ hasUnsentEdits }) => hasUnsentEdits).length;
  const countText = t('programs.programCount', { count: programs.length + skippedRecords.size });

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.navigate(getOfflineListPath(deviceId))}
        className="gap-3 p-3 active:opacity-70"
      >
        <View className="flex-row items-center gap-3" onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
          <IconTile icon={deviceId === null ? Smartphone : Monitor} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="max-w-full">
              <Text variant="strong">{name}</Text>
              <Text variant="detail" tone="secondary">
                {deviceSummary ? `${countText} · ${t('programs.size', deviceSummary.resolution)}` : countText}
              </Text>
            </View>
            {unsentCount > 0 && deviceId !== null && (
              <View>
                <Badge
                  tone="warning"
                  icon={RefreshCw}
                  label={t('programs.offline.unsentCount', { count: unsentCount })}
                />
              </View>
            )}
          </View>
          <Icon icon={ChevronRight} tone="secondary" />
        </View>
        {rowWidth > 0 && programs.length > 0 && (
          <View className="flex-row" style={{ gap: THUMBNAIL_GAP }}>
            {programs.slice(0, thumbnailCount).map((program) => (
              <ProgramThumbnail key={program.id} program={program} width={width} maxHeight={(width * 9) / 16} />
            ))}
          </View>
        )}
      </Pressable>
    </Card>
  );
}
