import Bookmark from 'lucide-react-native/icons/bookmark';
import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MenuTile } from 'src/components/screens/MagicMenu/MenuTile';
import { isInProgress } from 'src/domain/downloads/download';
import { isFileMimeType } from 'src/domain/downloads/isFileMimeType';
import { useStores } from 'src/hooks/appContext';
import { useActivePageState, type ActivePage } from 'src/hooks/useActivePage';
import { useCloseAfter } from 'src/hooks/useCloseAfter';
import { useHandDirection } from 'src/hooks/useSetting';
import { useStartDownload } from 'src/hooks/useStartDownload';
import { useIsLargeText } from 'src/hooks/useTextScale';
import { useUrlActions } from 'src/hooks/useUrlActions';
import { useAppNavigation } from 'src/routes/routeTypes';
import { SPACING } from 'src/theme/metrics';
import { useStore } from 'zustand';

export function MenuGrid({ page }: { page: ActivePage }): ReactElement {
  const navigation = useAppNavigation();
  const { shareUrl } = useUrlActions();
  const { closeAfter } = useCloseAfter();
  const startDownload = useStartDownload();
  const handDirection = useHandDirection();
  const isLargeText = useIsLargeText();
  const isFile = useActivePageState(({ mimeType }) => page.isLoaded && isFileMimeType(mimeType));
  const transferCount = useStore(
    useStores().downloads,
    state => Object.values(state.downloadsById).filter(isInProgress).length,
  );
  const rowStyle = [styles.row, { flexDirection: isLargeText ? 'column' : handDirection } as const];
  return (
    <>
      <View style={rowStyle}>
        <MenuTile
          isTall
          icon={Bookmark}
          title="Saved Lists"
          onPress={() => navigation.replace('SavedLists')}
        />
        <MenuTile
          isTall
          icon={History}
          title="History"
          onPress={() => navigation.replace('History')}
        />
        <MenuTile
          isTall
          icon={Download}
          title="Downloads"
          inProgressCount={transferCount}
          onPress={() => navigation.replace('Downloads')}
        />
      </View>
      <View style={rowStyle}>
        <MenuTile icon={Settings} title="Settings" onPress={() => navigation.replace('Settings')} />
        {isFile ? (
          <MenuTile icon={FileDown} title="Download file" onPress={() => startDownload(page)} />
        ) : (
          <MenuTile
            icon={Share}
            title="Share"
            isDisabled={page.host === ''}
            onPress={() => closeAfter(shareUrl(page.url))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm } });
