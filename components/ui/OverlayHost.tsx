import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { Host } from 'react-native-portalize';
import { DialogProvider } from './DialogProvider';

/**
 * Hosts the sheets and dialogs of its subtree, which close when it unmounts. Dialogs have their own layer above
 * the sheets. Sheets use Paper's portal because portalize remounts a portal when an earlier one closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <Host>
      <DialogProvider>
        <Portal.Host>{children}</Portal.Host>
      </DialogProvider>
    </Host>
  );
}
