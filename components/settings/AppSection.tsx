import Constants from 'expo-constants';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/context/FormatContext';
import { FontLicenses } from './FontLicenses';
import { LANGUAGE_NAMES, LanguageSheet } from './LanguageSheet';

export function AppSection(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [openSheet, setOpenSheet] = useState<'language' | 'licenses' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const chevron = <Icon icon={ChevronRight} size={18} tone="secondary" />;

  return (
    <Section title={t('settings.app.title')}>
      <Card>
        <ListRow
          title={t('common.language.title')}
          leading={<Icon icon={Languages} tone="link" />}
          trailing={
            <>
              <Text tone="secondary">{LANGUAGE_NAMES[language]}</Text>
              {chevron}
            </>
          }
          onPress={() => setOpenSheet('language')}
        />
        <Divider />
        <ListRow
          title={t('settings.app.licenses')}
          leading={<Icon icon={Type} tone="link" />}
          trailing={chevron}
          onPress={() => setOpenSheet('licenses')}
        />
        <Divider />
        <ListRow
          title={t('settings.app.version')}
          leading={<Icon icon={Info} tone="link" />}
          trailing={<Text tone="secondary">{Constants.expoConfig?.version}</Text>}
        />
        <Divider />
        <View className="flex-row items-center gap-3 px-4 py-3">
          <Icon icon={ShieldCheck} tone="success" />
          <Text variant="detail" tone="secondary" className="flex-1">
            {t('settings.app.privacy')}
          </Text>
        </View>
      </Card>
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <Sheet isOpen={openSheet === 'licenses'} onClose={closeSheet}>
        <FontLicenses />
      </Sheet>
    </Section>
  );
}
