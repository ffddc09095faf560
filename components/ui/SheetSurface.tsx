import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { useIsSheetCovered } from '@/hooks/useIsSheetCovered';
import { Backdrop } from './Backdrop';
import { CoverableView } from './CoverableView';

const MAX_SHEET_WIDTH = 560;
const ANIMATION = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export const SheetCloseContext = createContext<(() => void) | null>(null);

export interface SheetProps {
  isOpen: boolean;
  /** Called for the backdrop, the Close button, a swipe down and Android's Back. */
  onClose: () => void;
  /** Leaves the screen behind readable, for a sheet whose edits show there. */
  hasClearBackdrop?: boolean;
  /** A component that renders `SheetContent` and owns its form state. It mounts afresh on each opening. */
  children: ReactNode;
}

export function SheetSurface({ isOpen, onClose, hasClearBackdrop, children }: SheetProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const isCovered = useIsSheetCovered(isOpen);
  const { top } = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_SHEET_WIDTH) / 2);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <CoverableView
      isCovered={isCovered}
      aria-modal
      className={`absolute inset-0 ${isOpen ? '' : 'pointer-events-none'}`}
    >
      <Backdrop isVisible={isOpen && !hasClearBackdrop} onPress={onClose} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        topInset={top}
        animationConfigs={ANIMATION}
        enablePanDownToClose
        // On Android the content pan steals slider and reorder drags.
        enableContentPanningGesture={false}
        onClose={() => isOpen && onClose()}
        style={{ marginHorizontal }}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetView>
          <SheetCloseContext value={onClose}>{children}</SheetCloseContext>
        </BottomSheetView>
      </BottomSheet>
    </CoverableView>
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="h-6 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-track" />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-sheet border-t border-border bg-card" />;
}
