import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TestPatternView } from '@/components/renderer/TestPatternView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useConnection } from '@/context/ConnectionContext';
import { TEST_PATTERNS, type TestPattern } from '@/domain/deviceStatus';
import { useShowOnScreen } from '@/hooks/device/useShowOnScreen';
import { useStatus } from '@/hooks/device/useStatus';
import { useAction } from '@/hooks/useAction';
import { stopPlayback } from '@/stores/session/screenCommands';

const SWATCH_RESOLUTION = { width: 64, height: 64 };

export function TestPatternSection(): ReactNode {
  const { t } = useTranslation();
  const { status } = useConnection();
  const show = useShowOnScreen();
  const showAction = useAction();
  const stopAction = useAction();
  const currentPattern = useStatus(({ playback: { source } }) =>
    source.kind === 'testPattern' ? source.pattern : null,
  );

  const showPattern = (pattern: TestPattern): Promise<void> =>
    show.preview(t(`settings.patterns.${pattern}`), (client) => client.showTestPattern(pattern));

  return (
    <Section title={t('settings.patterns.title')}>
      <Card className="gap-3 p-3.5">
        <View role="radiogroup" aria-label={t('settings.patterns.title')} className="flex-row flex-wrap gap-1.5">
          {TEST_PATTERNS.map((pattern) => (
            <ChoiceCard
              key={pattern}
              className="grow"
              label={t(`settings.patterns.${pattern}`)}
              isSelected={pattern === currentPattern}
              onPress={() => showAction.run(() => showPattern(pattern))}
            >
              <View className="h-8 w-8">
                <TestPatternView pattern={pattern} resolution={SWATCH_RESOLUTION} />
              </View>
            </ChoiceCard>
          ))}
        </View>
        <Text variant="detail" tone="secondary">
          {t('settings.patterns.hint')}
        </Text>
        {currentPattern && (
          <Button
            variant="secondary"
            icon={Square}
            isIconFilled
            label={t('settings.patterns.stop')}
            isBusy={stopAction.isBusy}
            onPress={() => stopAction.run(() => stopPlayback(status, 'testPattern'))}
          />
        )}
      </Card>
    </Section>
  );
}
