import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text, type Tone } from '@/components/ui/Text';
import { useConnection } from '@/context/ConnectionContext';
import { useFormat } from '@/context/FormatContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { isRetryable } from '@/domain/upload/refusal';
import { isActive, isTransferring, type UploadPhase } from '@/domain/upload/upload';
import { useUploadErrorMessage } from '@/hooks/uploads/useUploadErrorMessage';
import { useUpload } from '@/hooks/uploads/useUploadQueue';
import { describeUpload } from './statusText';
import { UploadThumbnail } from './UploadThumbnail';

const STATUS_TONES: Partial<Record<UploadPhase, Tone>> = { interrupted: 'warning', done: 'success', failed: 'error' };

interface UploadRowProps {
  uploadId: string;
  /** `panel` stands for the whole queue; `list` is one row of many. */
  variant: 'panel' | 'list';
  /** Shown before the name of an active upload, as "1 of 3". */
  batchPosition?: { position: number; total: number };
  onPlay?: (mediaId: string) => void;
}

export function UploadRow({ uploadId, variant, batchPosition, onPlay }: UploadRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useUploadErrorMessage();
  const { retryUpload, removeUploads } = useWorkspace().uploads.getState();
  const upload = useUpload(uploadId);
  // A finished upload may have been deleted from the device since.
  const isPlayable = useStore(useConnection().media, ({ itemsById }) => itemsById.has(uploadId));
  if (!upload) return null;

  const { name, phase, prepared, progress } = upload;
  const isInList = variant === 'list';
  const failure = phase === 'failed' ? getErrorMessage(upload.error) : null;
  // The panel keeps its bar while it prepares, so that the grid below does not jump between files.
  const hasProgressBar = isInList ? isTransferring(upload) : isActive(upload);

  return (
    <View testID={`upload-${variant}-row`} className={`gap-2 py-2.5 ${isInList ? '-mr-2.5' : 'pl-4 pr-1.5'}`}>
      <View className="flex-row items-center">
        {isInList && <UploadThumbnail upload={upload} />}
        <View className={`flex-1 pr-2 ${isInList ? 'pl-3' : ''}`}>
          <Text variant="strong" numberOfLines={1}>
            {batchPosition && isActive(upload) ? t('uploads.position', { ...batchPosition, name }) : name}
          </Text>
          <Text
            role={failure ? 'alert' : undefined}
            variant="detail"
            tone={STATUS_TONES[phase] ?? 'secondary'}
            isTabular={phase === 'sending'}
          >
            {failure?.title ?? describeUpload(upload, t, format)}
          </Text>
        </View>
        {phase === 'done' && isPlayable && onPlay && (
          <IconButton
            variant={isInList ? 'raised' : 'primary'}
            icon={Play}
            isIconFilled
            label={t('uploads.playLabel', { name })}
            onPress={() => onPlay(uploadId)}
            className={isInList ? 'mr-1' : ''}
          />
        )}
        {!(isInList && phase === 'done') && (
          <IconButton
            icon={X}
            tone="secondary"
            label={t(isActive(upload) ? 'uploads.cancelLabel' : 'uploads.dismissLabel', { name })}
            onPress={() => removeUploads(({ id }) => id === uploadId)}
          />
        )}
      </View>
      {hasProgressBar && (
        <View className="pb-1 pr-2.5">
          <ProgressBar
            key={uploadId}
            label={t('uploads.progressLabel', { name })}
            fraction={prepared && progress ? progress.sentBytes / prepared.metadata.bytes : 0}
            color={phase === 'interrupted' ? 'warning' : 'accent'}
          />
        </View>
      )}
      {failure && (
        <View className={`-mt-1 flex-row items-center gap-3 pb-0.5 pr-2.5 ${isInList ? 'pl-14' : ''}`}>
          <Text variant="detail" tone="secondary" className="flex-1">
            {failure.description}
          </Text>
          {isRetryable(upload.error) && (
            <Button
              shape="pill"
              variant="secondary"
              label={t('common.retry')}
              accessibilityLabel={t('uploads.retryLabel', { name })}
              onPress={() => retryUpload(uploadId)}
            />
          )}
        </View>
      )}
    </View>
  );
}
