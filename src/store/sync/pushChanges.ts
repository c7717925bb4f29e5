import type { SyncRecord } from 'src/domain/sync/syncRecord';
import { hasSyncErrorCode } from 'src/services/syncStore';
import { forEachInSlices } from 'src/store/forEachInSlices';
import { verifyAccount } from 'src/store/sync/openZone';
import type { SyncSession } from 'src/store/sync/syncSession';

/** The most that a failure repeats, and that can still be sent after sync is turned off. */
const CHUNK_SIZE = 400;

/** Reads each record just before it is sent, so one that was cleared meanwhile stays local. */
async function pushRecords({ getCloud, replica }: SyncSession, ids: string[]): Promise<void> {
  const records: SyncRecord[] = [];
  await forEachInSlices(ids, id => {
    const record = replica.encodeLocalRecord(id);
    if (record) {
      records.push(record);
    }
  });
  await getCloud().pushRecords(records);
  await forEachInSlices(records, replica.acknowledgeRecord);
}

async function deleteRecords({ getCloud, replica }: SyncSession, ids: string[]): Promise<void> {
  await getCloud().deleteRecords(ids);
  await forEachInSlices(ids, replica.acknowledgeDeletion);
}

async function sendInChunks(
  session: SyncSession,
  ids: string[],
  sendChunk: (session: SyncSession, ids: string[]) => Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < ids.length; startIndex += CHUNK_SIZE) {
    await verifyAccount(session);
    await sendChunk(session, ids.slice(startIndex, startIndex + CHUNK_SIZE));
    session.saveState({ lastPushedAt: session.clock.getTime() });
  }
}

/** Pushes before it deletes, so other devices receive a clear before the deletions it causes. */
export async function pushChanges(session: SyncSession): Promise<void> {
  const { pendingIds, obsoleteIds } = await session.replica.findPendingChanges();
  try {
    await sendInChunks(session, pendingIds, pushRecords);
  } catch (error) {
    // Deletions free space, and cleared history must not stay in a full account.
    if (hasSyncErrorCode(error, 'quotaExceeded')) {
      await sendInChunks(session, obsoleteIds, deleteRecords);
    }
    throw error;
  }
  await sendInChunks(session, obsoleteIds, deleteRecords);
}
