import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { MAX_PROGRAM_NAME_LENGTH } from '@/domain/limits';

interface ProgramNameFieldProps {
  value: string;
  /** An issue of `programNameSchema`. */
  error: FieldError | undefined;
  hasAutoFocus?: boolean;
  onChange: (value: string) => void;
  onSubmit?: () => void;
}

export function ProgramNameField({ value, error, hasAutoFocus, onChange, onSubmit }: ProgramNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const errorKey = error?.type === 'too_big' ? 'programs.name.tooLong' : 'programs.name.empty';

  return (
    <TextField
      label={t('programs.name.label')}
      value={value}
      error={error && t(errorKey, { limit: MAX_PROGRAM_NAME_LENGTH })}
      autoFocus={hasAutoFocus}
      selectTextOnFocus
      enterKeyHint="done"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
