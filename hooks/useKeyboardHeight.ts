import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

const EVENT_NAMES = ['keyboardWillShow', 'keyboardDidShow', 'keyboardWillHide', 'keyboardDidHide'] as const;

/**
 * The height of a keyboard that opens after mount, with Android's navigation bar. It changes when the keyboard starts
 * to move; the library's `useKeyboardState` changes only when it has stopped.
 */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = EVENT_NAMES.map((name) =>
      KeyboardEvents.addListener(name, (event) => setHeight(event.height)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
