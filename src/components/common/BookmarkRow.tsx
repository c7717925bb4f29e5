import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HostCaption } from 'src/components/common/HostCaption';
import { Icon } from 'src/components/common/Icon';
import { Row, type RowPosition, type RowProps } from 'src/components/common/Row';
import { SiteIcon } from 'src/components/common/SiteIcon';
import { ThemedText } from 'src/components/common/ThemedText';
import type { Bookmark } from 'src/domain/bookmarks/bookmark';
import { formatDay } from 'src/domain/formatDate';
import { useStores } from 'src/hooks/appContext';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useOpenPage } from 'src/hooks/useOpenPage';
import { SPACING } from 'src/theme/metrics';
import { useStore } from 'zustand';

interface BookmarkRowProps
  extends RowPosition, Pick<RowProps, 'trailing' | 'accessory' | 'removeAction'> {
  bookmark: Bookmark;
}

export function BookmarkRow({ bookmark, ...rowProps }: BookmarkRowProps): ReactElement {
  const { openBookmark } = useOpenPage();
  const { kind, url, host, isRead, createdAt } = bookmark;
  const isReadLater = kind === 'readLater';
  const readingMinutes = useStore(useStores().articles, state =>
    isReadLater ? state.getReadingMinutes(url) : undefined,
  );
  const title = bookmark.title || host;
  const day = formatDay(createdAt, useCurrentTime());
  const readState = isReadLater && (isRead ? 'Read' : 'Unread');
  const offlineText = readingMinutes !== undefined && `${readingMinutes} min · Available offline`;
  return (
    <Row
      {...rowProps}
      label={[title, host, day, readState, offlineText].filter(Boolean).join(', ')}
      leading={<SiteIcon host={host} />}
      title={title}
      titleColor={isRead ? 'secondaryText' : 'primaryText'}
      isTitleTruncated
      subtitle={
        <>
          <HostCaption host={host} details={readState === 'Read' ? [day, readState] : [day]} />
          {offlineText && (
            <View style={styles.offlineLine}>
              <Icon icon={CircleArrowDown} color="successText" size={12} />
              <ThemedText variant="caption" color="successText" style={styles.offlineText}>
                {offlineText}
              </ThemedText>
            </View>
          )}
        </>
      }
      onPress={() => openBookmark(bookmark)}
    />
  );
}

const styles = StyleSheet.create({
  offlineLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  offlineText: { flex: 1 },
});
