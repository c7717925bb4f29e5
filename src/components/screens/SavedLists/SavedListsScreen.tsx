import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Star from 'lucide-react-native/icons/star';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, LoadingState, NoMatchState } from 'src/components/common/EmptyState';
import { ListScreen } from 'src/components/common/ListScreen';
import { RoundButton } from 'src/components/common/RoundButton';
import { SearchField } from 'src/components/common/SearchField';
import { SegmentedControl } from 'src/components/common/SegmentedControl';
import { useToolbarTextScale } from 'src/components/common/Toolbar';
import { SavedItemRow } from 'src/components/screens/SavedLists/SavedItemRow';
import type { Bookmark, BookmarkKind } from 'src/domain/bookmarks/bookmark';
import { searchBookmarks } from 'src/domain/bookmarks/searchBookmarks';
import { formatCount } from 'src/domain/formatCount';
import { useStores } from 'src/hooks/appContext';
import { useHandDirection } from 'src/hooks/useSetting';
import type { ScreenProps } from 'src/routes/routeTypes';
import { SPACING } from 'src/theme/metrics';
import { useStore } from 'zustand';

/** Without a basis, Yoga gives the segments a whole line of the toolbar. */
const SEGMENTS_WIDTH = 196;
const SEGMENTS: { value: BookmarkKind; title: string }[] = [
  { value: 'favorite', title: 'Favourites' },
  { value: 'readLater', title: 'Read Later' },
];

function getSubtitle(kind: BookmarkKind, bookmarks: Bookmark[]): string | undefined {
  if (bookmarks.length === 0) {
    return undefined;
  }
  if (kind === 'favorite') {
    return formatCount(bookmarks.length, 'favourite');
  }
  const unreadCount = bookmarks.filter(bookmark => !bookmark.isRead).length;
  return unreadCount === 0 ? 'All read' : `${unreadCount} unread`;
}

function getEmptyState(isLoaded: boolean, itemCount: number): ReactElement {
  if (!isLoaded) {
    return <LoadingState message="Loading your lists…" />;
  }
  if (itemCount > 0) {
    return <NoMatchState />;
  }
  return (
    <EmptyState
      icon={Star}
      title="Nothing saved yet"
      message="Tap the star to keep a favourite. Hold it to read a page later."
    />
  );
}

export function SavedListsScreen({ navigation }: ScreenProps<'SavedLists'>): ReactElement {
  const flexDirection = useHandDirection();
  const segmentsWidth = SEGMENTS_WIDTH * useToolbarTextScale();
  const [kind, setKind] = useState<BookmarkKind>('favorite');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { isLoaded, favorites, readLaterItems } = useStore(useStores().bookmarks);
  const bookmarks = kind === 'favorite' ? favorites : readLaterItems;
  const matches = useMemo(
    () => searchBookmarks(bookmarks, deferredQuery),
    [bookmarks, deferredQuery],
  );
  return (
    <ListScreen
      title="Saved Lists"
      subtitle={getSubtitle(kind, bookmarks)}
      scrollKey={`${kind} ${deferredQuery}`}
      data={matches}
      keyExtractor={bookmark => bookmark.id}
      renderItem={({ item, index }) => (
        <SavedItemRow bookmark={item} isFirst={index === 0} isLast={index === matches.length - 1} />
      )}
      emptyState={getEmptyState(isLoaded, bookmarks.length)}
      toolbar={
        <>
          <View style={[styles.searchRow, { flexDirection }]}>
            <SearchField label="Search saved lists" query={query} onChange={setQuery} />
            <RoundButton
              isFilled
              icon={ArrowDownUp}
              label="Import or export"
              onPress={() => navigation.navigate('BookmarkTransfer')}
            />
          </View>
          <SegmentedControl
            label="List"
            segments={SEGMENTS}
            selectedValue={kind}
            onChange={setKind}
            style={[styles.segments, { flexBasis: segmentsWidth }]}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  searchRow: { flexGrow: 1, flexBasis: 260, alignItems: 'center', gap: SPACING.sm },
  segments: { flexGrow: 1, maxWidth: '100%' },
});
