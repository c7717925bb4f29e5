import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileInput from 'lucide-react-native/icons/file-input';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionRow } from 'src/components/common/ActionRow';
import { Card } from 'src/components/common/Card';
import { LinearProgress } from 'src/components/common/LinearProgress';
import { Sheet } from 'src/components/common/Sheet';
import { formatCount } from 'src/domain/formatCount';
import { useStores } from 'src/hooks/appContext';
import { useAnnouncement } from 'src/hooks/useAnnouncement';
import { useScreenRemoval } from 'src/hooks/useScreenRemoval';
import type { ImportStatus } from 'src/store/bookmarks/createBookmarkTransferStore';
import { RADII, SPACING } from 'src/theme/metrics';
import { useStore } from 'zustand';

function describeResult(status: ImportStatus): { title: string; subtitle: string } | null {
  if (status.state === 'failed') {
    return { title: 'Couldn’t import', subtitle: status.message };
  }
  if (status.state !== 'done') {
    return null;
  }
  return {
    title: `${formatCount(status.addedCount, 'bookmark')} added`,
    subtitle: `${status.duplicateCount} already saved · ${status.skippedCount} skipped`,
  };
}

export function BookmarkTransferSheet(): ReactElement {
  const { importStatus, importBookmarks, exportBookmarks, resetImportStatus } = useStore(
    useStores().bookmarkTransfer,
  );
  const isImporting = importStatus.state === 'importing';
  const hasFailed = importStatus.state === 'failed';
  const result = describeResult(importStatus);
  useAnnouncement(result && `${result.title}. ${result.subtitle}`);
  useScreenRemoval(resetImportStatus);
  return (
    <Sheet title="Import or export">
      {result && (
        <Card>
          <ActionRow
            {...result}
            isFirst
            icon={hasFailed ? CircleAlert : CircleCheck}
            isDestructive={hasFailed}
          />
        </Card>
      )}
      <Card>
        <ActionRow
          isFirst
          icon={FileInput}
          title={isImporting ? 'Importing…' : 'Import bookmarks'}
          aria-busy={isImporting}
          subtitle={
            isImporting ? (
              <LinearProgress label="Importing bookmarks" progress={null} style={styles.progress} />
            ) : (
              'An HTML export from Safari, Chrome or Firefox'
            )
          }
          onPress={isImporting ? undefined : importBookmarks}
        />
        <ActionRow
          icon={Share}
          title="Export bookmarks"
          subtitle="Favourites and Read Later, as one HTML file"
          onPress={exportBookmarks}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.sm, borderRadius: RADII.pill } });
