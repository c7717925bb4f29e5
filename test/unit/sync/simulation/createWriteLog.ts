import { getBookmarkKey } from 'src/domain/bookmarks/getBookmarkKey';
import { isCleared, type HistoryClear } from 'src/domain/history/historyClear';
import { historyRecordSchema, isPastRetention } from 'src/domain/history/historyEntry';
import { isNewerVersion, type SyncRecord } from 'src/domain/sync/syncRecord';

/** Cases in which no device can know which of an edit and a purged deletion came last. */
export type Exemption = 'staleEdit' | 'lostZone' | 'lostAcknowledgement';

/** What happened to the cloud during a run. */
export interface CloudEvents {
  /** Records that left the cloud after it had held a tombstone for them. */
  purgedIds: Set<string>;
  /** Records that left the cloud by a purge or a history clear. */
  removedIds: Set<string>;
  /** Versions of a removed record that their device still held 29 days after it wrote them. */
  staleVersions: Set<string>;
  /** Records that a failed push stored, so that the device received no acknowledgement. */
  unacknowledgedIds: Set<string>;
  hasLostZone: boolean;
  hasExpiredTokens: boolean;
}

export function serializeVersion({ id, updatedAt, payload }: SyncRecord) {
  return `${id} ${updatedAt} ${payload}`;
}

function getDuplicateKey({ id, payload }: SyncRecord) {
  const bookmark = id.startsWith('bookmark:') && payload !== '' && JSON.parse(payload);
  return bookmark ? `${bookmark.kind} ${getBookmarkKey(bookmark.url)}` : id;
}

/** Every version that a user wrote on any device, and what must be left of them in the end. */
export function createWriteLog(events: CloudEvents) {
  const versions: SyncRecord[] = [];
  const latestVersions = new Map<string, SyncRecord>();

  function isClearedOrExpired({ id, payload }: SyncRecord, currentTime: number) {
    if (!id.startsWith('historyEntry:') || payload === '') {
      return false;
    }
    const entry = historyRecordSchema.parse(JSON.parse(payload));
    const clears = versions
      .filter(version => version.id.startsWith('historyClear:'))
      .map((version): HistoryClear => JSON.parse(version.payload));
    return isCleared(entry, clears) || isPastRetention(entry.visitedAt, currentTime);
  }

  function isReplacedByDuplicate(version: SyncRecord) {
    const key = getDuplicateKey(version);
    return versions.some(
      other =>
        other.id !== version.id && getDuplicateKey(other) === key && isNewerVersion(other, version),
    );
  }

  function findExemption(latest: SyncRecord, isDeleted: boolean): Exemption | undefined {
    if (!isDeleted) {
      return events.staleVersions.has(serializeVersion(latest)) ? 'staleEdit' : undefined;
    }
    if (!events.purgedIds.has(latest.id)) {
      return undefined;
    }
    if (events.hasLostZone) {
      return 'lostZone';
    }
    return events.hasExpiredTokens && events.unacknowledgedIds.has(latest.id)
      ? 'lostAcknowledgement'
      : undefined;
  }

  return {
    versions,
    addVersion(version: SyncRecord) {
      versions.push(version);
      const latest = latestVersions.get(version.id);
      if (!latest || isNewerVersion(version, latest)) {
        latestVersions.set(version.id, version);
      }
    },

    checkRecords(finalRecords: SyncRecord[], currentTime: number) {
      const violations: string[] = [];
      const exemptions: Exemption[] = [];
      for (const latest of latestVersions.values()) {
        const actual = finalRecords.find(({ id }) => id === latest.id);
        const isDeleted = latest.payload === '' || isClearedOrExpired(latest, currentTime);
        const isCorrect = actual
          ? !isDeleted && actual.payload === latest.payload
          : isDeleted || latest.id.startsWith('historyClear:') || isReplacedByDuplicate(latest);
        const exemption = isCorrect ? undefined : findExemption(latest, isDeleted);
        if (exemption) {
          exemptions.push(exemption);
        } else if (!isCorrect) {
          violations.push(`${isDeleted ? 'restored' : 'lost'}: ${serializeVersion(latest)}`);
        }
      }
      const keys = finalRecords.map(getDuplicateKey);
      if (new Set(keys).size !== keys.length) {
        violations.push('duplicate bookmarks remain');
      }
      return { violations, exemptions };
    },
  };
}

export type WriteLog = ReturnType<typeof createWriteLog>;
