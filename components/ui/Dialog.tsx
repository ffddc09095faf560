import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Portal } from 'react-native-portalize';
import type { DialogRequest } from '@/context/DialogContext';
import { useBackHandler } from '@/hooks/useBackHandler';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Text } from './Text';

interface DialogProps extends DialogRequest<string> {
  onChoose: (value: string | null) => void;
}

export function Dialog({ title, message, actions, cancelLabel, onChoose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const dismiss = (): void => onChoose(null);
  useBackHandler(true, dismiss);

  return (
    <Portal>
      <View aria-modal className="absolute inset-0 items-center justify-center px-6 py-14">
        <Backdrop isVisible onPress={dismiss} />
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          className="max-h-full w-full max-w-[400px] overflow-hidden rounded-sheet border border-border bg-surface"
        >
          <ScrollView contentContainerClassName="gap-2 p-5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text tone="secondary">{message}</Text>}
            <View className="gap-2 pt-3">
              {actions.map(({ value, label, variant }) => (
                <Button key={value} label={label} variant={variant} onPress={() => onChoose(value)} />
              ))}
              <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={dismiss} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Portal>
  );
}
