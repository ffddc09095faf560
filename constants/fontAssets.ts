import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_600SemiBold_Italic } from '@expo-google-fonts/barlow-condensed/600SemiBold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic';
import { LobsterTwo_700Bold } from '@expo-google-fonts/lobster-two/700Bold';
import { LobsterTwo_700Bold_Italic } from '@expo-google-fonts/lobster-two/700Bold_Italic';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { PlayfairDisplay_700Bold_Italic } from '@expo-google-fonts/playfair-display/700Bold_Italic';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { SpaceMono_700Bold_Italic } from '@expo-google-fonts/space-mono/700Bold_Italic';

/** Every bundled font file, by family name. Each weight and italic is a family of its own. */
export const fontAssets = {
  BarlowCondensed_600SemiBold,
  BarlowCondensed_600SemiBold_Italic,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_700Bold_Italic,
  LobsterTwo_700Bold,
  LobsterTwo_700Bold_Italic,
  PlayfairDisplay_700Bold,
  PlayfairDisplay_700Bold_Italic,
  SpaceMono_700Bold,
  SpaceMono_700Bold_Italic,
};
