import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';

const ROW_COUNT = 4;

export function ProgramListSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <Skeleton className="aspect-video w-[38%] max-w-36 rounded-lg" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2 rounded-full" />
            <Skeleton className="h-3 w-3/4 rounded-full" />
            <Skeleton className="h-5 w-2/5 rounded-full" />
          </View>
        </Card>
      ))}
    </View>
  );
}
