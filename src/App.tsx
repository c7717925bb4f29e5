import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { NewerDataScreen } from 'src/components/screens/NewerData/NewerDataScreen';
import { PrivacyOverlay } from 'src/components/screens/PrivacyOverlay/PrivacyOverlay';
import { ServicesContext, StoresContext, TextScaleContext } from 'src/hooks/appContext';
import { useAppLifecycle } from 'src/hooks/useAppLifecycle';
import { useToastLifetime } from 'src/hooks/useToastLifetime';
import { RootNavigator } from 'src/routes/RootNavigator';
import type { Services } from 'src/services/services';
import { createStores, type Stores } from 'src/store/createStores';
import { hasNewerFormat } from 'src/store/persistence/formatVersion';
import { ThemeContext, useTheme } from 'src/theme/themeContext';
import { DARK_THEME, LIGHT_THEME, PRIVATE_THEME } from 'src/theme/themes';
import { useStore } from 'zustand';

function BrowserApp({ stores }: { stores: Stores }): ReactElement {
  const systemTheme = useTheme();
  const isPrivate = useStore(stores.settings, settings => settings.privateMode);
  const theme = isPrivate ? PRIVATE_THEME : systemTheme;
  useAppLifecycle(stores);
  useToastLifetime(stores.toasts);
  return (
    <StoresContext value={stores}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <RootNavigator />
        <PrivacyOverlay />
      </ThemeContext>
    </StoresContext>
  );
}

/** The entry point supplies `services` and the safe-area contexts. */
export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() =>
    hasNewerFormat(services.openStorage) ? null : createStores(services),
  );
  const textScale = services.useTextScale();
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <TextScaleContext value={textScale}>
            <ThemeContext value={systemTheme}>
              {stores ? <BrowserApp stores={stores} /> : <NewerDataScreen />}
            </ThemeContext>
          </TextScaleContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
