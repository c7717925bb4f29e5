import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices, useStores } from 'src/hooks/appContext';
import { useAppNavigation } from 'src/routes/routeTypes';
import { useStore } from 'zustand';

/** Opens the sheet for a request from the page, once no other screen or sheet covers the page. */
export function usePagePrompts(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const { appLinks, downloads, linkMenu } = useStores();
  const link = useStore(linkMenu, state => state.link);
  const appRequest = useStore(appLinks, state => state.request);
  const offer = useStore(downloads, state => state.offer);

  useEffect(() => {
    if (link && navigation.isFocused()) {
      haptics.playImpact('medium');
      navigation.navigate('LinkMenu', link);
    } else if (link) {
      linkMenu.getState().dismissLinkMenu();
    }
  }, [link, linkMenu, haptics, navigation]);

  useEffect(() => {
    // A closing sheet has already declined its request in the store, but not yet in this render.
    const { request } = appLinks.getState();
    const pendingOffer = downloads.getState().offer;
    if (isFocused && request) {
      navigation.navigate('OpenApp', request);
    } else if (isFocused && pendingOffer) {
      navigation.navigate('DownloadOffer', pendingOffer);
    }
  }, [isFocused, appRequest, offer, appLinks, downloads, navigation]);
}
