import { createContext } from 'react';
import type { StoreApi } from 'zustand';
import { useRequiredContext } from './useRequiredContext';

/** The ids of the open sheets of one `OverlayHost`, from back to front. */
export type SheetStack = StoreApi<{ sheetIds: string[] }>;

export const SheetStackContext = createContext<SheetStack | null>(null);

export function useSheetStack(): SheetStack {
  return useRequiredContext(SheetStackContext, 'SheetStackContext');
}
