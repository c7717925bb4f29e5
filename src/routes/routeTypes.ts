import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RouteParameters = {
  Browser: undefined;
  AddressBar: { focusedField: 'address' | 'find' };
  TabMenu: undefined;
  CloseAllTabs: undefined;
  MagicMenu: undefined;
  LinkMenu: { tabId: string; url: string; text: string };
  OpenApp: { url: string; host: string };
  DownloadOffer: { transferId: string; fileName: string; host: string; bytesTotal: number | null };
  RemoveFavorite: { bookmarkId: string; title: string; host: string };
  Reader: { tabId: string; url: string };
  SavedLists: undefined;
  BookmarkEditor: { bookmarkId: string; title: string; url: string };
  BookmarkTransfer: undefined;
  History: undefined;
  ClearHistory: undefined;
  Downloads: undefined;
  Settings: undefined;
  SearchEngine: undefined;
  SiteSettings: undefined;
  GestureGuide: undefined;
  AboutPrivacy: undefined;
  ClearWebsiteData: undefined;
  DeleteCloudData: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation<NativeStackNavigationProp<RouteParameters>>();
}
