import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { AddressBarScreen } from 'src/components/screens/AddressBar/AddressBarScreen';
import { BrowserScreen } from 'src/components/screens/Browser/BrowserScreen';
import { OpenAppSheet } from 'src/components/screens/Browser/OpenAppSheet';
import { DownloadOfferSheet } from 'src/components/screens/Downloads/DownloadOfferSheet';
import { DownloadsScreen } from 'src/components/screens/Downloads/DownloadsScreen';
import { ClearHistorySheet } from 'src/components/screens/History/ClearHistorySheet';
import { HistoryScreen } from 'src/components/screens/History/HistoryScreen';
import { LinkMenuSheet } from 'src/components/screens/LinkMenu/LinkMenuSheet';
import { MagicMenuSheet } from 'src/components/screens/MagicMenu/MagicMenuSheet';
import { ReaderScreen } from 'src/components/screens/Reader/ReaderScreen';
import { BookmarkEditorSheet } from 'src/components/screens/SavedLists/BookmarkEditorSheet';
import { BookmarkTransferSheet } from 'src/components/screens/SavedLists/BookmarkTransferSheet';
import { RemoveFavoriteSheet } from 'src/components/screens/SavedLists/RemoveFavoriteSheet';
import { SavedListsScreen } from 'src/components/screens/SavedLists/SavedListsScreen';
import { AboutPrivacyScreen } from 'src/components/screens/Settings/AboutPrivacyScreen';
import { ClearWebsiteDataSheet } from 'src/components/screens/Settings/ClearWebsiteDataSheet';
import { DeleteCloudDataSheet } from 'src/components/screens/Settings/DeleteCloudDataSheet';
import { GestureGuideScreen } from 'src/components/screens/Settings/GestureGuideScreen';
import { SearchEngineSheet } from 'src/components/screens/Settings/SearchEngineSheet';
import { SettingsScreen } from 'src/components/screens/Settings/SettingsScreen';
import { SiteSettingsScreen } from 'src/components/screens/Settings/SiteSettingsScreen';
import { CloseAllTabsSheet } from 'src/components/screens/TabMenu/CloseAllTabsSheet';
import { TabMenuSheet } from 'src/components/screens/TabMenu/TabMenuSheet';
import type { RouteParameters } from 'src/routes/routeTypes';
import { useTheme } from 'src/theme/themeContext';

const Stack = createNativeStackNavigator<RouteParameters>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};
/** The keyboard would wait for a transition to end. */
const ADDRESS_BAR_OPTIONS: NativeStackNavigationOptions = { animation: 'none' };

export function Routes(): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Browser" component={BrowserScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="SavedLists" component={SavedListsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SiteSettings" component={SiteSettingsScreen} />
        <Stack.Screen name="GestureGuide" component={GestureGuideScreen} />
        <Stack.Screen name="AboutPrivacy" component={AboutPrivacyScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen
            name="AddressBar"
            component={AddressBarScreen}
            options={ADDRESS_BAR_OPTIONS}
          />
          <Stack.Screen name="TabMenu" component={TabMenuSheet} />
          <Stack.Screen name="CloseAllTabs" component={CloseAllTabsSheet} />
          <Stack.Screen name="MagicMenu" component={MagicMenuSheet} />
          <Stack.Screen name="LinkMenu" component={LinkMenuSheet} />
          <Stack.Screen name="OpenApp" component={OpenAppSheet} />
          <Stack.Screen name="DownloadOffer" component={DownloadOfferSheet} />
          <Stack.Screen name="RemoveFavorite" component={RemoveFavoriteSheet} />
          <Stack.Screen name="BookmarkEditor" component={BookmarkEditorSheet} />
          <Stack.Screen name="BookmarkTransfer" component={BookmarkTransferSheet} />
          <Stack.Screen name="ClearHistory" component={ClearHistorySheet} />
          <Stack.Screen name="SearchEngine" component={SearchEngineSheet} />
          <Stack.Screen name="ClearWebsiteData" component={ClearWebsiteDataSheet} />
          <Stack.Screen name="DeleteCloudData" component={DeleteCloudDataSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
