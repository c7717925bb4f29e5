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

const RootStack = createNativeStackNavigator<RouteParameters>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};
/** The keyboard would wait for a transition to end. */
const ADDRESS_BAR_OPTIONS: NativeStackNavigationOptions = { animation: 'none' };

export function RootNavigator(): ReactElement {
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
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <RootStack.Screen name="Browser" component={BrowserScreen} />
        <RootStack.Screen name="Reader" component={ReaderScreen} />
        <RootStack.Screen name="SavedLists" component={SavedListsScreen} />
        <RootStack.Screen name="History" component={HistoryScreen} />
        <RootStack.Screen name="Downloads" component={DownloadsScreen} />
        <RootStack.Screen name="Settings" component={SettingsScreen} />
        <RootStack.Screen name="SiteSettings" component={SiteSettingsScreen} />
        <RootStack.Screen name="GestureGuide" component={GestureGuideScreen} />
        <RootStack.Screen name="AboutPrivacy" component={AboutPrivacyScreen} />
        <RootStack.Group screenOptions={SHEET_OPTIONS}>
          <RootStack.Screen
            name="AddressBar"
            component={AddressBarScreen}
            options={ADDRESS_BAR_OPTIONS}
          />
          <RootStack.Screen name="TabMenu" component={TabMenuSheet} />
          <RootStack.Screen name="CloseAllTabs" component={CloseAllTabsSheet} />
          <RootStack.Screen name="MagicMenu" component={MagicMenuSheet} />
          <RootStack.Screen name="LinkMenu" component={LinkMenuSheet} />
          <RootStack.Screen name="OpenApp" component={OpenAppSheet} />
          <RootStack.Screen name="DownloadOffer" component={DownloadOfferSheet} />
          <RootStack.Screen name="RemoveFavorite" component={RemoveFavoriteSheet} />
          <RootStack.Screen name="BookmarkEditor" component={BookmarkEditorSheet} />
          <RootStack.Screen name="BookmarkTransfer" component={BookmarkTransferSheet} />
          <RootStack.Screen name="ClearHistory" component={ClearHistorySheet} />
          <RootStack.Screen name="SearchEngine" component={SearchEngineSheet} />
          <RootStack.Screen name="ClearWebsiteData" component={ClearWebsiteDataSheet} />
          <RootStack.Screen name="DeleteCloudData" component={DeleteCloudDataSheet} />
        </RootStack.Group>
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
