import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

export interface MenuItem {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the item and says why. */
  disabledReason?: string;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ isOpen, onClose, title, subtitle, items }: MenuSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title={title} subtitle={subtitle}>
        <View className="-mx-4">
          {items.map(({ label, icon, onPress, isDestructive, disabledReason }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={disabledReason}
              isDisabled={disabledReason !== undefined}
              tone={isDestructive ? 'error' : 'foreground'}
              leading={<Icon icon={icon} tone={isDestructive && !disabledReason ? 'error' : 'secondary'} />}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </View>
      </SheetContent>
    </Sheet>
  );
}
