import { memo, type ReactElement } from 'react';
import { HostCaption } from 'src/components/common/HostCaption';
import { Row, type RowPosition } from 'src/components/common/Row';
import { SiteIcon } from 'src/components/common/SiteIcon';
import { ThemedText } from 'src/components/common/ThemedText';
import { formatCount } from 'src/domain/formatCount';
import { formatTime } from 'src/domain/formatDate';
import type { HistoryEntry } from 'src/domain/history/historyEntry';
import { useStores } from 'src/hooks/appContext';
import { useOpenPage } from 'src/hooks/useOpenPage';
import { useIsLargeText } from 'src/hooks/useTextScale';

export const HistoryRow = memo(function HistoryRow({
  entry,
  ...position
}: RowPosition & { entry: HistoryEntry }): ReactElement {
  const { openPage } = useOpenPage();
  const { deleteEntry } = useStores().history.getState();
  const isLargeText = useIsLargeText();
  const { id, url, host, visitCount } = entry;
  const title = entry.title || host;
  const time = formatTime(entry.visitedAt);
  const visits = visitCount > 1 ? [formatCount(visitCount, 'visit')] : [];
  return (
    <Row
      {...position}
      label={[title, host, time, ...visits].join(', ')}
      leading={<SiteIcon host={host} />}
      title={title}
      isTitleTruncated
      subtitle={<HostCaption host={host} details={isLargeText ? [time, ...visits] : visits} />}
      trailing={
        !isLargeText && (
          <ThemedText variant="caption" color="captionText">
            {time}
          </ThemedText>
        )
      }
      removeAction={{ recordId: id, title: 'Delete', onRemove: () => deleteEntry(id) }}
      onPress={() => openPage(url)}
    />
  );
});
