import { isPastPurgeHorizon } from 'src/domain/sync/isPastPurgeHorizon';
import { SYNC_FORMAT_VERSION } from 'src/domain/sync/syncRecord';
import { hasSyncErrorCode, SyncError, type ChangePage } from 'src/services/syncStore';
import { forEachInSlices } from 'src/store/forEachInSlices';
import { SyncInterruption, type SyncSession } from 'src/store/sync/syncSession';

/** Applies every page after `startToken`, and returns the last page's token. */
async function pullPages(
  { getCloud, replica }: SyncSession,
  startToken: string | null,
  onPageApplied: (page: ChangePage) => void,
): Promise<string> {
  let changeToken = startToken;
  for (;;) {
    const page = await getCloud().pullRecords(changeToken);
    if (page.records.some(record => record.formatVersion > SYNC_FORMAT_VERSION)) {
      throw new SyncInterruption('newerFormat');
    }
    await replica.applyRemoteRecords(page.records);
    await replica.applyRemoteDeletions(page.deletedIds);
    onPageApplied(page);
    if (!page.hasMore) {
      return page.changeToken;
    }
    changeToken = page.changeToken;
  }
}

/** Returns false when the stored token has expired. */
async function pullSinceToken(session: SyncSession): Promise<boolean> {
  const { getState, saveState } = session;
  try {
    await pullPages(session, getState().changeToken, ({ changeToken }) =>
      saveState({ changeToken }),
    );
    return true;
  } catch (error) {
    if (hasSyncErrorCode(error, 'changeTokenExpired')) {
      return false;
    }
    throw error;
  }
}

/**
 * Pulls the whole zone, and treats each acknowledged record that it lacks as deleted. The token is
 * saved last, so an interrupted reconciliation starts again.
 */
async function reconcileZone(session: SyncSession): Promise<void> {
  const { getCloud, getState, zoneIndex, replica, saveState } = session;
  const missingIds = new Set<string>();
  await forEachInSlices(zoneIndex.readIds(), id => missingIds.add(id));
  const changeToken = await pullPages(session, null, ({ records }) =>
    records.forEach(({ id }) => missingIds.delete(id)),
  );
  const zoneId = await getCloud().getZoneId();
  if (zoneId !== getState().zoneId) {
    throw new SyncError('zoneNotFound', `zoneId=${zoneId} replaced the zone during the pull`);
  }
  await replica.applyRemoteDeletions([...missingIds]);
  saveState({ changeToken });
}

export async function pullChanges(session: SyncSession, hasLostRecords: boolean): Promise<void> {
  const { clock, getState, zoneIndex, saveState } = session;
  const { changeToken, lastPulledAt } = getState();
  const startTime = clock.getTime();
  const isAfterLongAbsence = lastPulledAt !== null && isPastPurgeHorizon(lastPulledAt, startTime);
  // A pull without a token reports no deletions, which matters only for acknowledged records.
  const canPullSinceToken = changeToken !== null || zoneIndex.readIds().length === 0;
  const isPulled = canPullSinceToken && (await pullSinceToken(session));
  if (!isPulled || isAfterLongAbsence || hasLostRecords) {
    await reconcileZone(session);
  }
  saveState({ lastPulledAt: startTime });
}
