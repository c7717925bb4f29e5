import { useStores } from 'src/hooks/appContext';
import { useActivePage } from 'src/hooks/useActivePage';
import { useAppNavigation } from 'src/routes/routeTypes';
import { useStore } from 'zustand';

const READ_LATER_MESSAGES = {
  added: 'Added to Read Later',
  markedUnread: 'Marked as unread in Read Later',
  duplicate: 'Already in Read Later',
};

interface Star {
  isEnabled: boolean;
  isFavorite: boolean;
  /** Adds the page to the favourites, or offers to remove it. */
  toggleFavorite(): Promise<void>;
  saveForLater(): Promise<void>;
}

export function useStar(): Star {
  const navigation = useAppNavigation();
  const { articles, bookmarks, pageViews, toasts } = useStores();
  const { tabId, url, host, title, isLoaded } = useActivePage();
  const { findBookmark, saveBookmark } = bookmarks.getState();
  const isEnabled = isLoaded && host !== '';
  const isFavorite = useStore(
    bookmarks,
    state => isEnabled && !!state.findBookmark('favorite', url),
  );

  /** A page that is still loading is saved now, in case it is closed, and again when complete. */
  async function saveOfflineCopy(): Promise<void> {
    const { getPage, waitUntilIdle } = pageViews.getState();
    const { phase, committedUrl } = getPage(tabId);
    await articles.getState().saveOfflineCopy(tabId, url);
    await waitUntilIdle(tabId);
    if (phase === 'committed' && getPage(tabId).committedUrl === committedUrl) {
      await articles.getState().saveOfflineCopy(tabId, url);
    }
  }

  return {
    isEnabled,
    isFavorite,
    async toggleFavorite() {
      const result = await saveBookmark('favorite', { url, title });
      const favorite = findBookmark('favorite', url);
      if (result === 'added') {
        toasts.getState().showToast({ message: 'Added to favourites' });
      } else if (result === 'duplicate' && favorite) {
        navigation.navigate('RemoveFavorite', {
          bookmarkId: favorite.id,
          title: favorite.title || host,
          host,
        });
      }
    },
    async saveForLater() {
      const result = await saveBookmark('readLater', { url, title });
      if (result !== 'failed') {
        toasts.getState().showToast({ message: READ_LATER_MESSAGES[result] });
        await saveOfflineCopy();
      }
    },
  };
}
