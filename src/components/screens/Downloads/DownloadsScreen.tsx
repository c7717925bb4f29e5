import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { EmptyState } from 'src/components/common/EmptyState';
import { ListScreen } from 'src/components/common/ListScreen';
import { DownloadRow } from 'src/components/screens/Downloads/DownloadRow';
import type { Download as DownloadRecord } from 'src/domain/downloads/download';
import { formatByteCount } from 'src/domain/downloads/formatByteCount';
import { formatCount } from 'src/domain/formatCount';
import { useStores } from 'src/hooks/appContext';
import { useStore } from 'zustand';

/** Counts finished files only, so that progress does not redraw the screen. */
function summarizeDownloads(downloads: DownloadRecord[]): string | undefined {
  const finishedDownloads = downloads.filter(download => download.state === 'done');
  const byteCount = finishedDownloads.reduce((sum, download) => sum + download.bytesDone, 0);
  return finishedDownloads.length === 0
    ? undefined
    : `${formatCount(finishedDownloads.length, 'file')} · ${formatByteCount(byteCount)}`;
}

export function DownloadsScreen(): ReactElement {
  const { downloads } = useStores();
  const downloadIds = useStore(downloads, state => state.downloadIds);
  const subtitle = useStore(downloads, state =>
    summarizeDownloads(Object.values(state.downloadsById)),
  );
  return (
    <ListScreen
      title="Downloads"
      subtitle={subtitle}
      data={downloadIds}
      keyExtractor={id => id}
      renderItem={({ item, index }) => (
        <DownloadRow
          downloadId={item}
          isFirst={index === 0}
          isLast={index === downloadIds.length - 1}
        />
      )}
      emptyState={
        <EmptyState
          icon={Download}
          title="No downloads yet"
          message="Hold a link and choose Download file. Downloads also appear in the Files app."
        />
      }
    />
  );
}
