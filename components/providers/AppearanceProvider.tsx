import '@/global.css';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import { vars } from 'nativewind';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';
import { ICON_FONT_SOURCE } from '@/components/Icon';
import { FONT_FILES } from '@/constants/fontFiles';
import { FONT_FAMILIES, getColorVariable, PALETTES, type ColorScheme } from '@/constants/tokens';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { useAppearanceStore, type AppearancePreference } from '@/store/appearance';

const FONT_SOURCES = {
  ...ICON_FONT_SOURCE,
  [FONT_FAMILIES.body]: FONT_FILES.body,
  [FONT_FAMILIES.bodyMedium]: FONT_FILES.bodyMedium,
  [FONT_FAMILIES.heading]: FONT_FILES.heading,
  [FONT_FAMILIES.headingBold]: FONT_FILES.headingBold,
};

const COLOR_VARIABLES = mapValues(PALETTES, (palette) =>
  mapKeys(palette, (_, name) => getColorVariable(name)),
);
const VARIABLE_STYLES = mapValues(COLOR_VARIABLES, (variables) => vars(variables));

// Browser modals render outside the root view, so they inherit the variables from the document.
function applySchemeToDocument(scheme: ColorScheme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  for (const [variable, color] of Object.entries(COLOR_VARIABLES[scheme])) style.setProperty(variable, color);
}

// Keyboards and date pickers follow the native appearance.
function applySchemeToDevice(scheme: ColorScheme, preference: AppearancePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  void setBackgroundColorAsync(PALETTES[scheme].page);
}

/** Provides the colour scheme, and renders `children` once the fonts have loaded or failed. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const preference = useAppearanceStore((state) => state.preference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useLayoutEffect(() => {
    if (Platform.OS === 'web') applySchemeToDocument(scheme);
    else applySchemeToDevice(scheme, preference);
  }, [scheme, preference]);

  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1 bg-page" style={VARIABLE_STYLES[scheme]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {(areFontsLoaded || fontError) && children}
      </View>
    </ColorSchemeContext>
  );
}
