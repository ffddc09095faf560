import { useCalendars, useLocales } from 'expo-localization';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { resolveLanguage, type LanguagePreference } from '@/domain/language';
import { createFormatters } from '@/locales/formatters';
import { createI18n } from '@/locales/i18n';
import { FormatContext } from './FormatContext';

interface LanguageProviderProps {
  preference: LanguagePreference;
  children: ReactNode;
}

export function LanguageProvider({ preference, children }: LanguageProviderProps): ReactNode {
  const systemLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(preference, systemLanguageCodes);
  const [i18n] = useState(() => createI18n(language));
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;
  const formatters = useMemo(
    () => createFormatters(i18n.getFixedT(language), language, uses24HourClock),
    [i18n, language, uses24HourClock],
  );

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={formatters}>{children}</FormatContext>
    </I18nextProvider>
  );
}
