import { useStores } from 'src/hooks/appContext';
import { useAppNavigation } from 'src/routes/routeTypes';

/** Starts a download and replaces the current sheet with Downloads. */
export function useStartDownload(): (request: { url: string; tabId: string }) => void {
  const navigation = useAppNavigation();
  const { downloads } = useStores();
  return request => {
    downloads.getState().startDownload(request);
    navigation.replace('Downloads');
  };
}
