import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { HighPrompt } from '@/screens/deficiency/HighPrompt';
import { UnreadableScreen } from '@/screens/signIn/UnreadableScreen';
import { useAppSelector } from '@/store/hooks';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) =>
    [options?.title, 'Rackwalk'].filter(Boolean).join(' · '),
};

export function AppNavigation(): ReactElement | null {
  const phase = useAppSelector(({ engine }) => engine.phase);
  const { colors, scheme } = useTheme();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [colors, scheme],
  );

  useEffect(() => {
    if (phase !== 'starting') hideSplash();
  }, [phase]);

  if (phase === 'starting') return null;
  if (phase === 'unreadable') return <UnreadableScreen />;
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <RootNavigator />
      <HighPrompt />
    </NavigationContainer>
  );
}
