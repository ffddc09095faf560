import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { SheetContent } from '@/components/ui/SheetContent';
import { Text } from '@/components/ui/Text';
import { layerFonts } from '@/constants/layerFonts';

const FONTS = Object.values(layerFonts);
const LICENSES = [...new Set(FONTS.map(({ license }) => license))];

export function FontLicenses(): ReactNode {
  const { t } = useTranslation();

  return (
    <SheetContent title={t('settings.app.licenses')}>
      {FONTS.map(({ displayName, regularFamily, copyright }) => (
        <View key={displayName}>
          <Text variant="heading" style={{ fontFamily: regularFamily }}>
            {displayName}
          </Text>
          <Text variant="detail" tone="secondary">
            {copyright}
          </Text>
        </View>
      ))}
      {LICENSES.map(({ name, text }) => (
        <View key={name} className="gap-3">
          <Divider />
          <Text variant="strong">{name}</Text>
          <Text variant="detail" tone="secondary">
            {text}
          </Text>
        </View>
      ))}
    </SheetContent>
  );
}
