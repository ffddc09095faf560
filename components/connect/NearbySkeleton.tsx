import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';

export function NearbySkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View className="h-[72px] flex-row items-center gap-3 px-3.5">
            <Skeleton className="h-11 w-11 rounded-field" />
            <View className="gap-2">
              <Skeleton className="h-3.5 w-28 rounded-full" />
              <Skeleton className="h-3 w-40 rounded-full" />
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
