import { BackHandler, TextInput } from 'react-native';

// BottomSheetTextInput calls currentlyFocusedInput on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// react-native-web logs an error for each Back listener; a browser has no such button.
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });

// expo-video's web player drops the promise of play(), which rejects when a pause or an unmount interrupts it.
const playMedia = HTMLMediaElement.prototype.play;
HTMLMediaElement.prototype.play = function playUnlessInterrupted() {
  return playMedia.call(this).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
};

// A phone keeps the layout of a covered screen. The web stack removes it, and a FlashList of rows without height mounts them all.
const coveredScreenStyle = document.createElement('style');
coveredScreenStyle.textContent = `[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }`;
document.head.append(coveredScreenStyle);
