import { downloadSchema, isInProgress, type Download } from 'src/domain/downloads/download';
import { DOWNLOAD_ERRORS } from 'src/domain/downloads/downloadErrors';
import type { Database } from 'src/store/persistence/createDatabase';

export interface DownloadList {
  /** Newest first. Only an addition or a removal changes its identity. */
  downloadIds: string[];
  downloadsById: Record<string, Download>;
}

/** The tab that requested a download. It is known only during the launch that started it. */
export interface DownloadOrigin {
  tabId: string | null;
  isPrivate: boolean;
}

export interface DownloadRecords {
  loadRecords(): void;
  getRecord(id: string): Download | undefined;
  getOrigin(id: string): DownloadOrigin;
  /** The names that finished downloads refer to, including names whose file has been removed. */
  getLocalPaths(): string[];
  addRecord(download: Download, origin: DownloadOrigin): void;
  updateRecord(id: string, changes: Partial<Download>): void;
  failRecord(id: string, error: string): void;
  /** Changes the displayed record only. */
  updateProgress(id: string, bytesDone: number): void;
  removeRecord(id: string): void;
  /** Removes the failed private downloads, and the source of those still running. */
  forgetPrivateSources(): void;
}

function removeSource(download: Download): Download {
  return { ...download, sourceUrl: '', host: '' };
}

export function createDownloadRecords(
  database: Database,
  list: { getState(): DownloadList; setState(changes: Partial<DownloadList>): void },
): DownloadRecords {
  const table = database.openTable('browser', 'download', downloadSchema);
  const originsById = new Map<string, DownloadOrigin>();

  const getRecord = (id: string): Download | undefined => list.getState().downloadsById[id];
  const getRecords = (): Download[] => Object.values(list.getState().downloadsById);
  const getOrigin = (id: string): DownloadOrigin =>
    originsById.get(id) ?? { tabId: null, isPrivate: false };

  function setRecords(downloads: Download[]): void {
    const downloadsById = Object.fromEntries(downloads.map(download => [download.id, download]));
    const downloadIds = Object.values(downloadsById)
      .reverse()
      .sort((first, second) => second.createdAt - first.createdAt)
      .map(download => download.id);
    list.setState({ downloadIds, downloadsById });
  }

  function replaceRecord(download: Download): void {
    list.setState({ downloadsById: { ...list.getState().downloadsById, [download.id]: download } });
  }

  /** Of a private download, only the finished file is stored, without its source. */
  function persistRecord(download: Download): Download {
    const { isPrivate } = getOrigin(download.id);
    if (isPrivate && download.state !== 'done') {
      table.remove(download.id);
      return download;
    }
    const record = isPrivate ? removeSource(download) : download;
    table.write(record.id, record);
    return record;
  }

  function updateRecord(id: string, changes: Partial<Download>): void {
    const download = getRecord(id);
    if (download) {
      replaceRecord(persistRecord({ ...download, ...changes }));
    }
  }

  function failRecord(id: string, error: string): void {
    updateRecord(id, { state: 'failed', error, bytesDone: 0, localPath: null });
  }

  return {
    getRecord,
    getOrigin,
    updateRecord,
    failRecord,
    loadRecords() {
      const storedDownloads = table.readAll().filter(({ id }) => !getRecord(id));
      setRecords([...storedDownloads, ...getRecords()]);
      storedDownloads
        .filter(isInProgress)
        .forEach(({ id }) => failRecord(id, DOWNLOAD_ERRORS.interrupted));
    },
    getLocalPaths: () => getRecords().flatMap(({ localPath }) => localPath ?? []),
    addRecord(download, origin) {
      originsById.set(download.id, origin);
      setRecords([...getRecords(), persistRecord(download)]);
    },
    updateProgress(id, bytesDone) {
      const download = getRecord(id);
      if (download) {
        // A compressed response declares fewer bytes than it delivers.
        const bytesTotal = bytesDone > (download.bytesTotal ?? 0) ? null : download.bytesTotal;
        replaceRecord({ ...download, bytesDone, bytesTotal });
      }
    },
    forgetPrivateSources() {
      const isPrivate = ({ id }: Download): boolean => getOrigin(id).isPrivate;
      setRecords(
        getRecords()
          .filter(download => !(isPrivate(download) && download.state === 'failed'))
          .map(download => (isPrivate(download) ? removeSource(download) : download)),
      );
    },
    removeRecord(id) {
      table.remove(id);
      originsById.delete(id);
      setRecords(getRecords().filter(download => download.id !== id));
    },
  };
}
