import { BackHandler, TextInput } from 'react-native';

// BottomSheetTextInput calls currentlyFocusedInput on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// react-native-web logs an error for each Back listener; a browser has no such button.
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
