import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fonts } from '@/constants/theme';
import { FieldInput } from './FieldInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  className?: string;
}

export function SearchField({ label, value, onChange, className = '' }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className={`flex-row items-center gap-2 rounded-field border border-border bg-card pl-3 ${className}`}>
      <Icon icon={Search} size={18} tone="secondary" />
      <FieldInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ flex: 1, minWidth: 0, fontFamily: fonts.regular, fontSize: 15 }}
      />
      {value !== '' && (
        <IconButton icon={X} tone="secondary" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
