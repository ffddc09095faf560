import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_CHROME_FONT_SCALE, Text } from '@/components/ui/Text';
import { RemotePad } from './RemotePad';

/** Floats at the bottom corner of its parent. */
export function RemoteButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="absolute bottom-4 right-4 h-[52px] flex-row items-center gap-2 rounded-full border border-outline bg-raised px-5 active:bg-track"
      >
        <Icon icon={Gamepad2} />
        <Text variant="button" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {t('home.remote.title')}
        </Text>
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RemotePad />
      </Sheet>
    </>
  );
}
