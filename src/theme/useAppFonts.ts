import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

import openDyslexicBold from "@assets/fonts/OpenDyslexic-Bold.otf";
import openDyslexicRegular from "@assets/fonts/OpenDyslexic-Regular.otf";

import { fontFamilies } from "./tokens/typography";

const FONT_SOURCES = {
  ...Ionicons.font,
  [fontFamilies.sans]: Inter_400Regular,
  [fontFamilies.sansMedium]: Inter_500Medium,
  [fontFamilies.sansSemibold]: Inter_600SemiBold,
  [fontFamilies.serif]: Literata_400Regular,
  [fontFamilies.serifSemibold]: Literata_600SemiBold,
  [fontFamilies.serifBold]: Literata_700Bold,
  [fontFamilies.dyslexic]: openDyslexicRegular,
  [fontFamilies.dyslexicBold]: openDyslexicBold,
};

/** Returns true once loading has settled. After a failure, text is drawn in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
