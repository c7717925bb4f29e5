import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BookmarkRow } from 'src/components/common/BookmarkRow';
import { RoundButton } from 'src/components/common/RoundButton';
import type { RowPosition } from 'src/components/common/Row';
import type { Bookmark } from 'src/domain/bookmarks/bookmark';
import { useStores } from 'src/hooks/appContext';
import { useAppNavigation } from 'src/routes/routeTypes';
import { RADII } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';

export const SavedItemRow = memo(function SavedItemRow(
  props: RowPosition & { bookmark: Bookmark },
): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { deleteBookmark } = useStores().bookmarks.getState();
  const { id, kind, isRead, title, url, host } = props.bookmark;
  return (
    <BookmarkRow
      {...props}
      trailing={kind === 'readLater' && !isRead && <View style={styles.unreadDot} />}
      accessory={
        <RoundButton
          icon={Pencil}
          label={`Edit ${title || host}`}
          onPress={() => navigation.navigate('BookmarkEditor', { bookmarkId: id, title, url })}
        />
      }
      removeAction={{ recordId: id, title: 'Delete', onRemove: () => deleteBookmark(id) }}
    />
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  unreadDot: { width: 9, height: 9, borderRadius: RADII.pill, backgroundColor: colors.accentFill },
}));
