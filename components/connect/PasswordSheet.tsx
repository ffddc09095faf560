import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { TextField } from '@/components/ui/TextField';
import { useAppStores } from '@/context/AppStoresContext';
import { getDeviceName } from '@/domain/network/deviceList';
import type { PasswordPrompt } from '@/stores/connect/signInStore';
import { useSignInErrorMessage } from './useSignInErrors';

interface PasswordFormProps {
  prompt: PasswordPrompt;
  isAfterRestart: boolean;
  isBusy: boolean;
  onSubmit: (password: string) => void;
}

function PasswordForm({ prompt, isAfterRestart, isBusy, onSubmit }: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const getMessage = useSignInErrorMessage();
  const [password, setPassword] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const [submittedPassword, setSubmittedPassword] = useState<string | null>(null);
  const name = getDeviceName(prompt.device);

  function submitPassword(): void {
    setSubmittedPassword(password);
    // The device would count an empty password as a failed attempt.
    if (password !== '') onSubmit(password);
  }

  function getErrorText(): string | undefined {
    if (password !== submittedPassword) return undefined;
    if (password === '') return t('connect.password.required');
    return prompt.error ? t('connect.password.error', { ...getMessage(prompt.error, name) }) : undefined;
  }

  return (
    <SheetContent
      title={name}
      subtitle={t(isAfterRestart ? 'connect.password.afterRestart' : 'connect.password.subtitle')}
      footer={<Button label={t('connect.password.submit')} isBusy={isBusy} onPress={submitPassword} />}
    >
      <TextField
        label={t('connect.password.label')}
        value={password}
        error={getErrorText()}
        autoFocus
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        trailing={
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            tone="secondary"
            label={t(isVisible ? 'connect.password.hide' : 'connect.password.show')}
            onPress={() => setIsVisible(!isVisible)}
            className="mr-1"
          />
        }
      />
    </SheetContent>
  );
}

export function PasswordSheet(): ReactNode {
  const { request, passwordPrompt, isBusy, submitPassword, cancel } = useStore(useAppStores().connect.signIn);

  return (
    <Sheet isOpen={passwordPrompt !== null} onClose={cancel}>
      {passwordPrompt && (
        <PasswordForm
          prompt={passwordPrompt}
          isAfterRestart={request?.origin === 'restart'}
          isBusy={isBusy}
          onSubmit={submitPassword}
        />
      )}
    </Sheet>
  );
}
