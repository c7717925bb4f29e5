import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { BookmarkRow } from 'src/components/common/BookmarkRow';
import { Card } from 'src/components/common/Card';
import { Icon } from 'src/components/common/Icon';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { useStores } from 'src/hooks/appContext';
import { useScreenLayout } from 'src/hooks/useScreenLayout';
import { useStore } from 'zustand';

/** Below this height a second row would push the favourites off the screen. */
const MIN_HEIGHT_FOR_TWO_ROWS = 920;

export function UnreadSection(): ReactElement | null {
  const readLaterItems = useStore(useStores().bookmarks, state => state.readLaterItems);
  const unreadItems = useMemo(() => readLaterItems.filter(item => !item.isRead), [readLaterItems]);
  const rowCount = useScreenLayout().height >= MIN_HEIGHT_FOR_TWO_ROWS ? 2 : 1;
  if (unreadItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={`Read Later · ${unreadItems.length} unread`} />
      <Card>
        {unreadItems.slice(0, rowCount).map((item, index) => (
          <BookmarkRow
            key={item.id}
            isFirst={index === 0}
            bookmark={item}
            trailing={<Icon icon={ChevronRight} color="captionText" size={18} />}
          />
        ))}
      </Card>
    </>
  );
}
