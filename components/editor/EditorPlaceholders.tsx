import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Skeleton } from '@/components/ui/Skeleton';
import { leaveScreen } from '@/hooks/leaveScreen';

export function EditorSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Header title={t('common.loading')} onBack={leaveScreen} />
      <View className="flex-1 gap-4 p-4">
        <Skeleton className="aspect-video w-full" />
        <Skeleton className="h-9 w-2/3 rounded-full" />
        <Skeleton className="flex-1 rounded-sheet" />
      </View>
    </>
  );
}

export function ProgramNotFound(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Header title={t('editor.notFound.header')} onBack={leaveScreen} />
      <ScrollView contentContainerClassName="grow">
        <EmptyState icon={FileQuestionMark} title={t('editor.notFound.title')} message={t('editor.notFound.message')}>
          <Button shape="pill" label={t('editor.notFound.action')} onPress={leaveScreen} />
        </EmptyState>
      </ScrollView>
    </>
  );
}
