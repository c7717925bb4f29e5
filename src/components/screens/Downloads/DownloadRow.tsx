import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { Icon } from 'src/components/common/Icon';
import { IconTile } from 'src/components/common/IconTile';
import { LinearProgress } from 'src/components/common/LinearProgress';
import { PillButton } from 'src/components/common/PillButton';
import { RoundButton } from 'src/components/common/RoundButton';
import { Row, type RowPosition } from 'src/components/common/Row';
import { ThemedText } from 'src/components/common/ThemedText';
import { getFileIcon } from 'src/components/screens/Downloads/getFileIcon';
import { isInProgress, type Download } from 'src/domain/downloads/download';
import { formatByteCount } from 'src/domain/downloads/formatByteCount';
import { useStores } from 'src/hooks/appContext';
import { RADII } from 'src/theme/metrics';
import { createStylesHook } from 'src/theme/themeContext';
import { useStore } from 'zustand';

function describeState({ state, bytesDone, bytesTotal, error }: Download): string {
  switch (state) {
    case 'queued':
      return 'Waiting to start';
    case 'downloading':
      return `In progress · ${formatByteCount(bytesDone)}${bytesTotal ? ` of ${formatByteCount(bytesTotal)}` : ''}`;
    case 'done':
      return `Done · ${formatByteCount(bytesDone)}`;
    case 'failed':
      return ['Failed', error].filter(Boolean).join(' · ');
  }
}

export const DownloadRow = memo(function DownloadRow({
  downloadId,
  ...position
}: RowPosition & { downloadId: string }): ReactElement | null {
  const styles = useStyles();
  const { downloads } = useStores();
  const { cancelDownload, canRetry, deleteDownload, retryDownload, shareDownload } =
    downloads.getState();
  const download = useStore(downloads, state => state.downloadsById[downloadId]);
  if (!download) {
    return null;
  }
  const { id, state, fileName, bytesDone, bytesTotal } = download;
  const hasFailed = state === 'failed';
  return (
    <Row
      {...position}
      leading={
        hasFailed ? (
          <IconTile icon={TriangleAlert} tone="danger" />
        ) : (
          <IconTile icon={getFileIcon(download.mimeType)} />
        )
      }
      title={fileName}
      isTitleTruncated
      ellipsizeMode="middle"
      subtitle={
        <>
          <ThemedText variant="caption" color={hasFailed ? 'dangerText' : 'captionText'}>
            {describeState(download)}
          </ThemedText>
          {state === 'downloading' && (
            <LinearProgress
              label={fileName}
              progress={bytesTotal ? Math.min(1, bytesDone / bytesTotal) : null}
              style={styles.progress}
            />
          )}
        </>
      }
      trailing={state === 'done' && <Icon icon={Share} color="secondaryText" size={18} />}
      accessory={
        isInProgress(download) && (
          <RoundButton icon={X} label={`Cancel ${fileName}`} onPress={() => cancelDownload(id)} />
        )
      }
      control={
        canRetry(id) && (
          <PillButton
            title="Retry"
            label={`Retry ${fileName}`}
            tone="tinted"
            onPress={() => retryDownload(id)}
          />
        )
      }
      removeAction={{ recordId: id, title: 'Delete', onRemove: () => deleteDownload(id) }}
      onPress={state === 'done' ? () => shareDownload(id) : undefined}
    />
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  progress: {
    height: 4,
    marginTop: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlFill,
  },
}));
