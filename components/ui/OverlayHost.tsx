import { useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { Host } from 'react-native-portalize';
import { createStore, useStore } from 'zustand';
import { SheetStackContext, useSheetStack, type SheetStack } from '@/context/SheetStackContext';
import { CoverableView } from './CoverableView';
import { DialogProvider } from './DialogProvider';

function ContentBehindSheets({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useStore(useSheetStack(), ({ sheetIds }) => sheetIds.length > 0);
  return (
    <CoverableView isCovered={isCovered} className="flex-1">
      {children}
    </CoverableView>
  );
}

/**
 * Hosts the sheets and dialogs of its subtree, which close when it unmounts. Dialogs have their own layer above
 * the sheets. Sheets use Paper's portal because portalize remounts a portal when an earlier one closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetStack] = useState<SheetStack>(() => createStore(() => ({ sheetIds: [] as string[] })));

  return (
    <Host>
      <DialogProvider>
        <SheetStackContext value={sheetStack}>
          <Portal.Host>
            <ContentBehindSheets>{children}</ContentBehindSheets>
          </Portal.Host>
        </SheetStackContext>
      </DialogProvider>
    </Host>
  );
}
