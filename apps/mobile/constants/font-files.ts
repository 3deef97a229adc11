import { IBMPlexSerif_400Regular } from '@expo-google-fonts/ibm-plex-serif/400Regular';
import { IBMPlexSerif_400Regular_Italic } from '@expo-google-fonts/ibm-plex-serif/400Regular_Italic';
import { IBMPlexSerif_600SemiBold } from '@expo-google-fonts/ibm-plex-serif/600SemiBold';
import { IBMPlexSerif_600SemiBold_Italic } from '@expo-google-fonts/ibm-plex-serif/600SemiBold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { fonts } from '@investor-network/design-tokens';

export const FONT_FILES = {
  [fonts.sans]: Inter_400Regular,
  [fonts.sansMedium]: Inter_500Medium,
  [fonts.sansStrong]: Inter_600SemiBold,
  [fonts.serif]: IBMPlexSerif_400Regular,
  [fonts.serifStrong]: IBMPlexSerif_600SemiBold,
  [fonts.serifItalic]: IBMPlexSerif_400Regular_Italic,
  [fonts.serifStrongItalic]: IBMPlexSerif_600SemiBold_Italic,
};
