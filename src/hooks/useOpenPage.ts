import type { Bookmark } from 'src/domain/bookmarks/bookmark';
import { useStores } from 'src/hooks/appContext';
import { useAppNavigation } from 'src/routes/routeTypes';

interface PageOpener {
  /** Loads `url` in the active tab and returns to the Browser screen. */
  openPage(url: string, httpUrl?: string | null): void;
  openBookmark(bookmark: Bookmark): void;
}

export function useOpenPage(): PageOpener {
  const navigation = useAppNavigation();
  const { bookmarks, pageController, settings } = useStores();

  function openPage(url: string, httpUrl?: string | null): void {
    pageController.openUrl(url, httpUrl);
    navigation.popTo('Browser');
  }

  return {
    openPage,
    openBookmark({ id, url }) {
      // The mark is stored and synced, so it would be a trace of a private visit.
      if (!settings.getState().privateMode) {
        bookmarks.getState().markAsRead(id);
      }
      openPage(url);
    },
  };
}
