import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Fonts } from '@/constants/theme';
import { firstSupported } from '@/i18n/languages';
import type { Preferences } from '@/types/engine';

import { LanguageContext } from './LanguageContext';
import { SchemeContext } from './SchemeContext';

const FONT_FILES = {
  [Fonts.regular]: Nunito_400Regular,
  [Fonts.semiBold]: Nunito_600SemiBold,
  [Fonts.bold]: Nunito_700Bold,
  ...Feather.font,
};

interface Props {
  /** Left out, language and appearance follow the device. */
  preferences?: Preferences;
  children: ReactNode;
}

/** All that the kit needs: fonts, safe areas, colour scheme and language. */
export function PresentationProvider({ preferences, children }: Props): ReactElement {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const deviceLanguage = firstSupported(useLocales().map(({ languageCode }) => languageCode));
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = preferences?.language ?? deviceLanguage;
  const appearance = preferences?.appearance ?? 'system';
  const scheme = appearance === 'system' ? deviceScheme : appearance;

  // What the platform draws itself, such as pickers and scroll bars, has to follow too.
  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.lang = language;
      document.documentElement.style.colorScheme = scheme;
    } else {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }
  }, [appearance, language, scheme]);

  return (
    <SafeAreaProvider>
      <SchemeContext value={scheme}>
        <LanguageContext value={language}>{(hasFonts || !!fontError) && children}</LanguageContext>
      </SchemeContext>
    </SafeAreaProvider>
  );
}
