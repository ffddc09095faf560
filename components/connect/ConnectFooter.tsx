import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAppStores } from '@/context/AppStoresContext';
import { parseAddress, type AddressProblem } from '@/domain/network/address';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** Neither system's number pad has the colon before a port. These two keyboards show digits and offer it. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

export function ConnectFooter(): ReactNode {
  const { t } = useTranslation();
  const { discovery, connectToAddress } = useAppStores().connect;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<AddressProblem | undefined>();

  function changeText(value: string): void {
    setText(value);
    setProblem(undefined);
  }

  function submitAddress(): void {
    const result = parseAddress(text, discovery.getState().wifiNetwork);
    setProblem(result.problem);
    if (!result.address) return;
    Keyboard.dismiss();
    void connectToAddress(result.address);
  }

  return (
    <View className="gap-2.5 border-t border-border bg-background px-4 py-3">
      {problem && (
        <Text role="alert" aria-live="polite" variant="detail" tone="error">
          {t(`connect.manual.${problem}`)}
        </Text>
      )}
      <View className="flex-row gap-2">
        <TextField
          testID="manual-address"
          className="flex-1"
          label={t('connect.manual.label')}
          placeholder="192.168.1.50"
          value={text}
          isInvalid={problem !== undefined}
          keyboardType={KEYBOARD_TYPE}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={submitAddress}
        />
        {isLargeText ? (
          <IconButton
            isLarge
            variant="raised"
            icon={ArrowRight}
            label={t('connect.manual.connect')}
            onPress={submitAddress}
            className="self-center"
          />
        ) : (
          <Button variant="secondary" label={t('connect.manual.connect')} onPress={submitAddress} />
        )}
      </View>
      {!isKeyboardVisible && (
        <Button icon={ScanLine} label={t('connect.scan.action')} onPress={() => router.navigate('/scan')} />
      )}
    </View>
  );
}
