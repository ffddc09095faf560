import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { SheetSurface, type SheetProps } from './SheetSurface';

/** A bottom sheet over the whole window. Its content sees the contexts above the nearest `OverlayHost`. */
export function Sheet({ isOpen, children, ...props }: SheetProps): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  // The last open content stays on screen while the sheet slides away.
  const lastOpenContent = useRef(children);

  useBackHandler(isOpen, props.onClose);

  useEffect(() => {
    if (isOpen) lastOpenContent.current = children;
  });

  // The field that has the focus is behind the sheet when it opens, and inside it when it closes.
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen) {
      setIsMounted(true);
      setOpenCount((count) => count + 1);
      return;
    }
    const timer = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetSurface key={openCount} isOpen={isOpen} {...props}>
        {isOpen ? children : lastOpenContent.current}
      </SheetSurface>
    </Portal>
  );
}
