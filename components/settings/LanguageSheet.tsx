import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useAppStores } from '@/context/AppStoresContext';
import { languagePreferenceSchema, type Language, type LanguagePreference } from '@/domain/language';
import { useAction } from '@/hooks/useAction';

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', zh: '简体中文' };

export function LanguageSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  const { preference, setPreference } = useStore(useAppStores().language);

  function choosePreference(option: LanguagePreference): void {
    onClose();
    void run(() => setPreference(option));
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={t('common.language.title')}>
        <Card role="radiogroup">
          {languagePreferenceSchema.options.map((option, index) => (
            <Fragment key={option}>
              {index > 0 && <Divider />}
              <ListRow
                title={option === 'system' ? t('common.language.system') : LANGUAGE_NAMES[option]}
                isChecked={option === preference}
                trailing={option === preference && <Icon icon={Check} tone="link" />}
                onPress={() => choosePreference(option)}
              />
            </Fragment>
          ))}
        </Card>
      </SheetContent>
    </Sheet>
  );
}
