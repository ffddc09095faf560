import Cast from 'lucide-react-native/icons/cast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { MAX_CHROME_FONT_SCALE, Text } from '@/components/ui/Text';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useSaveEdits, type PlayProgram } from '@/hooks/editor/useSaveEdits';
import { useDeviceProgramActions } from '@/hooks/programs/useDeviceProgramActions';
import { PreviewButtons } from './PreviewButtons';

function SaveButton({ onPlay }: { onPlay?: PlayProgram }): ReactNode {
  const { t } = useTranslation();
  const { saveEdits, isBusy } = useSaveEdits(onPlay);

  return <Button label={t('common.save')} isBusy={isBusy} onPress={saveEdits} className="flex-1" />;
}

/** Needs a connection. */
function SaveAndSendButton(): ReactNode {
  const { playOnDevice } = useDeviceProgramActions();

  return <SaveButton onPlay={playOnDevice} />;
}

export function EditorFooter(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const connection = useOptionalConnection();

  return (
    <View className="gap-2 border-t border-border px-4 pt-2.5" style={{ paddingBottom: Math.max(bottom, 10) }}>
      {!connection && (
        <Text variant="detail" tone="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} className="text-center">
          {t('editor.preview.needsConnection')}
        </Text>
      )}
      <View className="flex-row gap-2">
        {connection ? (
          <PreviewButtons />
        ) : (
          <Button
            isDisabled
            icon={Cast}
            label={t('editor.preview.start')}
            onPress={() => undefined}
            className="flex-1"
          />
        )}
        {connection ? <SaveAndSendButton /> : <SaveButton />}
      </View>
    </View>
  );
}
