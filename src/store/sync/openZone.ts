import { hasSyncErrorCode, SyncError } from 'src/services/syncStore';
import { SyncInterruption, type SyncSession } from 'src/store/sync/syncSession';

/** Returns the account id, and throws unless it is the account that the user turned sync on for. */
export async function verifyAccount({ getCloud, getState }: SyncSession): Promise<string> {
  const account = await getCloud().getStatus();
  if (!account.isAvailable) {
    throw new SyncError('unavailable', 'isAvailable=false');
  }
  const { accountId } = getState();
  if (accountId !== null && accountId !== account.accountId) {
    throw new SyncInterruption('accountChanged');
  }
  return account.accountId;
}

async function getOrCreateZoneId({ getCloud, getState }: SyncSession): Promise<string> {
  try {
    return await getCloud().getZoneId();
  } catch (error) {
    const isNewlyTurnedOn = getState().accountId === null;
    const shouldCreateZone =
      hasSyncErrorCode(error, 'zoneNotFound') ||
      (hasSyncErrorCode(error, 'zoneDeleted') && isNewlyTurnedOn);
    if (!shouldCreateZone) {
      throw error;
    }
    await getCloud().createZone();
    return getCloud().getZoneId();
  }
}

/** A zone other than the last one has acknowledged nothing, so it can erase nothing local. */
export async function openZone(session: SyncSession): Promise<void> {
  const { zoneIndex, getState, saveState } = session;
  const accountId = await verifyAccount(session);
  const zoneId = await getOrCreateZoneId(session);
  const isSameZone = zoneId === getState().zoneId;
  if (!isSameZone) {
    await zoneIndex.removeAll();
  }
  if (accountId !== getState().zoneAccountId) {
    // No clear from before the first sync with this account was meant for its other devices.
    await session.discardClears();
  }
  const pullPosition = isSameZone ? {} : { changeToken: null, lastPulledAt: null };
  if (!saveState({ accountId, zoneId, zoneAccountId: accountId, ...pullPosition })) {
    throw new Error(`zoneId=${zoneId}: the state write failed`);
  }
}
