import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/Toast';
import { PlatformContext } from '@/context/PlatformContext';
import { PresentationProvider } from '@/context/PresentationProvider';
import { AppNavigation } from '@/navigation/AppNavigation';
import { createStore } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences, startApp } from '@/store/session';
import type { EngineAdapters, PlatformFeatures } from '@/types/adapters';

void preventAutoHideAsync();

interface Props {
  adapters: EngineAdapters;
  platform: PlatformFeatures;
}

export function App({ adapters, platform }: Props): ReactElement {
  const [store] = useState(() => createStore(adapters));
  useEffect(() => void store.dispatch(startApp()), [store]);

  return (
    <Provider store={store}>
      <PlatformContext value={platform}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <Screens />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </PlatformContext>
    </Provider>
  );
}

function Screens(): ReactElement {
  const preferences = useAppSelector(selectPreferences);
  return (
    <PresentationProvider preferences={preferences}>
      <StatusBar style="light" />
      <ErrorBoundary>
        <AppNavigation />
      </ErrorBoundary>
      <ToastHost />
    </PresentationProvider>
  );
}
