import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import { FONTS } from '../../lib/theme';

const FONT_URLS_BY_FAMILY = {
  [FONTS.medium]: Manrope_500Medium,
  [FONTS.bold]: Manrope_700Bold,
  [FONTS.extraBold]: Manrope_800ExtraBold,
  Ionicons: ioniconsUrl,
};

// A phone build embeds these fonts (app.config.js).
for (const [family, url] of Object.entries(FONT_URLS_BY_FAMILY)) {
  const fontFace = new FontFace(family, `url("${url}")`);
  document.fonts.add(fontFace);
  fontFace.load();
}
