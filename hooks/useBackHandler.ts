import { useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's Back calls `onBack` instead of navigating. The last one enabled wins. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  // Subscribing again for each new `onBack` would reorder the handlers.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
