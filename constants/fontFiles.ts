/* eslint-disable @typescript-eslint/no-require-imports -- an import would put both formats in every bundle */
import { Platform } from 'react-native';
import type { FONT_FAMILIES } from './tokens';

/** WOFF2 is a quarter smaller than gzipped TrueType, but Android cannot read it. */
export const FONT_FILES: Record<keyof typeof FONT_FAMILIES | 'icons', number> =
  Platform.OS === 'web'
    ? {
        icons: require('@/assets/fonts/woff2/Ionicons.woff2'),
        body: require('@/assets/fonts/woff2/Poppins_400Regular.woff2'),
        bodyMedium: require('@/assets/fonts/woff2/Poppins_500Medium.woff2'),
        heading: require('@/assets/fonts/woff2/DMSans_600SemiBold.woff2'),
        headingBold: require('@/assets/fonts/woff2/DMSans_700Bold.woff2'),
      }
    : {
        icons: require('@/assets/fonts/Ionicons.ttf'),
        body: require('@/assets/fonts/Poppins_400Regular.ttf'),
        bodyMedium: require('@/assets/fonts/Poppins_500Medium.ttf'),
        heading: require('@/assets/fonts/DMSans_600SemiBold.ttf'),
        headingBold: require('@/assets/fonts/DMSans_700Bold.ttf'),
      };
