import History from 'lucide-react-native/icons/history';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { EmptyState, LoadingState, NoMatchState } from 'src/components/common/EmptyState';
import { ListScreen } from 'src/components/common/ListScreen';
import { PillButton } from 'src/components/common/PillButton';
import { SearchField } from 'src/components/common/SearchField';
import { SectionLabel } from 'src/components/common/SectionLabel';
import { HistoryRow } from 'src/components/screens/History/HistoryRow';
import { formatDay } from 'src/domain/formatDate';
import { groupHistoryByDay } from 'src/domain/history/groupHistoryByDay';
import { searchHistory } from 'src/domain/history/searchHistory';
import { useStores } from 'src/hooks/appContext';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import type { ScreenProps } from 'src/routes/routeTypes';
import { SECTION_LABEL_HEIGHT } from 'src/theme/metrics';
import { useStore } from 'zustand';

function getEmptyState(isLoaded: boolean, entryCount: number): ReactElement {
  if (!isLoaded) {
    return <LoadingState message="Loading history…" />;
  }
  if (entryCount > 0) {
    return <NoMatchState />;
  }
  return (
    <EmptyState
      icon={History}
      title="No history yet"
      message="Pages you visit outside private mode appear here."
    />
  );
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { isLoaded, entries } = useStore(useStores().history);
  const currentTime = useCurrentTime();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () => groupHistoryByDay(searchHistory(entries, deferredQuery)),
    [entries, deferredQuery],
  );
  return (
    <ListScreen
      title="History"
      subtitle="Kept for 90 days"
      leadingLabelHeight={SECTION_LABEL_HEIGHT}
      scrollKey={deferredQuery}
      data={items}
      keyExtractor={item => (item.type === 'day' ? String(item.dayStartTime) : item.entry.id)}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <SectionLabel title={formatDay(item.dayStartTime, currentTime)} />
        ) : (
          <HistoryRow entry={item.entry} isFirst={item.isFirst} isLast={item.isLast} />
        )
      }
      emptyState={getEmptyState(isLoaded, entries.length)}
      toolbar={
        <>
          <SearchField label="Search history" query={query} onChange={setQuery} />
          {query === '' && (
            <PillButton
              title="Clear"
              label="Clear history"
              tone="caution"
              onPress={() => navigation.navigate('ClearHistory')}
            />
          )}
        </>
      }
    />
  );
}
