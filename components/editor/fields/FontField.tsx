import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Section } from '@/components/ui/Section';
import { layerFonts } from '@/constants/layerFonts';
import { LAYER_FONTS, type LayerFont } from '@/domain/layer';
import { useRevealSelected } from '../useRevealSelected';

interface FontFieldProps {
  value: LayerFont;
  /** The text that shows each face. */
  sample?: string;
  isItalic?: boolean;
  onChange: (font: LayerFont) => void;
}

export function FontField({ value, sample = 'Abc', isItalic, onChange }: FontFieldProps): ReactNode {
  const { t } = useTranslation();
  const { scrollProps, contentRef, selectedRef } = useRevealSelected(LAYER_FONTS.indexOf(value));

  return (
    <Section title={t('editor.text.font')}>
      <ScrollView {...scrollProps} className="-mx-4">
        <View
          ref={contentRef}
          collapsable={false}
          role="radiogroup"
          aria-label={t('editor.text.font')}
          className="flex-row gap-1.5 px-4"
        >
          {LAYER_FONTS.map((font) => {
            const { displayName, regularFamily, italicFamily } = layerFonts[font];
            return (
              <View key={font} ref={font === value ? selectedRef : undefined} collapsable={false}>
                <ChoiceCard
                  label={displayName}
                  isSelected={font === value}
                  onPress={() => onChange(font)}
                  className="min-w-20"
                >
                  <Text
                    allowFontScaling={false}
                    className="px-3 text-[24px] leading-[30px] text-foreground"
                    style={{ fontFamily: isItalic ? italicFamily : regularFamily }}
                  >
                    {sample}
                  </Text>
                </ChoiceCard>
              </View>
            );
          })}
        </View>
      </ScrollView>
    </Section>
  );
}
