import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MAX_CHROME_FONT_SCALE, Text } from '@/components/ui/Text';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { QueueSummary } from '@/domain/upload/uploadQueue';
import { describeQueue } from './statusText';

interface QueueSummaryBarProps {
  summary: QueueSummary;
  onShowAll: () => void;
}

export function QueueSummaryBar({ summary, onShowAll }: QueueSummaryBarProps): ReactNode {
  const { t } = useTranslation();
  const { removeUploads } = useWorkspace().uploads.getState();
  const description = describeQueue(summary, t);

  return (
    <View className="flex-row items-center border-t border-border pr-2">
      <Pressable
        role="button"
        aria-label={t('uploads.showAll', { summary: description })}
        onPress={() => onShowAll()}
        className="min-h-11 flex-1 flex-row items-center gap-1.5 pl-4 active:opacity-70"
      >
        {summary.failedCount > 0 && <Icon icon={TriangleAlert} size={16} tone="error" />}
        <Text variant="detailStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} className="shrink">
          {description}
        </Text>
        <Icon icon={ChevronRight} size={16} tone="secondary" />
      </Pressable>
      {summary.activeCount === 0 && (
        <Button variant="link" label={t('uploads.clear')} onPress={() => removeUploads(() => true)} />
      )}
    </View>
  );
}
