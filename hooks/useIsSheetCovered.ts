import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { useSheetStack } from '@/context/SheetStackContext';

/** Keeps a sheet on the stack while `isOpen`, and tells whether another sheet is in front of it. */
export function useIsSheetCovered(isOpen: boolean): boolean {
  const sheetId = useId();
  const stack = useSheetStack();

  useEffect(() => {
    if (!isOpen) return;
    stack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => stack.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [isOpen, sheetId, stack]);

  return useStore(stack, ({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
}
