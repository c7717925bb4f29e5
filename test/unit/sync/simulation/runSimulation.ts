import { isPastPurgeHorizon } from 'src/domain/sync/isPastPurgeHorizon';
import { DAY_MS } from 'src/domain/syncedRecord';
import { getActiveTab } from 'src/domain/tabs/tabSet';
import { createFakeCloud, type FakeCloud } from 'test/fakes/createFakeCloud';
import {
  createSimulatedDevice,
  readVisibleRecords,
  type SimulatedDevice,
} from 'test/unit/sync/simulation/createSimulatedDevice';
import {
  createWriteLog,
  serializeVersion,
  type CloudEvents,
} from 'test/unit/sync/simulation/createWriteLog';
import { USER_ACTIONS, type Random } from 'test/unit/sync/simulation/userActions';

const STEP_COUNT = 120;
const SETTLING_ROUND_COUNT = 3;
const MINUTE_MS = 60_000;
const MAX_OFFLINE_DAY_COUNT = 40;

function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  function pickInteger(limit: number) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  }
  return { pickInteger, pickItem: items => items[pickInteger(items.length)] };
}

function observeCloud(cloud: FakeCloud): CloudEvents {
  const events: CloudEvents = {
    purgedIds: new Set(),
    removedIds: new Set(),
    staleVersions: new Set(),
    unacknowledgedIds: new Set(),
    hasLostZone: false,
    hasExpiredTokens: false,
  };
  const { saveRecord, deleteRecord } = cloud;
  const tombstoneIds = new Set<string>();
  cloud.saveRecord = record => {
    saveRecord(record);
    if (cloud.recordsById.get(record.id)?.payload === '') {
      tombstoneIds.add(record.id);
    }
  };
  cloud.deleteRecord = id => {
    if (tombstoneIds.has(id)) {
      events.purgedIds.add(id);
    }
    if (tombstoneIds.has(id) || id.startsWith('historyEntry:')) {
      events.removedIds.add(id);
    }
    deleteRecord(id);
  };
  return events;
}

/** Runs three devices through random steps, lets them settle, and checks what they hold. */
export async function runSimulation(seed: number) {
  const random = createRandom(seed);
  const cloud = createFakeCloud();
  const events = observeCloud(cloud);
  const log = createWriteLog(events);
  const violations: string[] = [];
  const devices = [0, 1, 2].map(() =>
    createSimulatedDevice(cloud, log, random.pickInteger(60 * MINUTE_MS)),
  );
  const canLoseZone = seed % 3 === 0;
  cloud.pageSize = 5 + random.pickInteger(40);
  let elapsedTime = 0;

  function advanceTime(duration: number) {
    elapsedTime += duration;
    devices.forEach(({ services }) => (services.clock.time += duration));
  }

  async function syncDevice({ app, services, offlineUntil, writtenVersions }: SimulatedDevice) {
    const { syncStore, clock } = services;
    syncStore.condition = elapsedTime < offlineUntil ? 'offline' : 'ok';
    syncStore.pushedRecords = [];
    writtenVersions
      .filter(({ id }) => events.removedIds.has(id) && !cloud.recordsById.has(id))
      .filter(({ updatedAt }) => isPastPurgeHorizon(updatedAt, clock.time))
      .forEach(version => events.staleVersions.add(serializeVersion(version)));
    const { id, url } = getActiveTab(app.tabs.getState());

    await app.sync.getState().syncNow();

    const activeTab = getActiveTab(app.tabs.getState());
    if (activeTab.id !== id || activeTab.url !== url) {
      violations.push(`sync changed the tab on screen: ${id}`);
    }
    if (syncStore.pushedRecords.some(({ payload }) => payload.includes('private.example'))) {
      violations.push('a private tab was pushed');
    }
    if (app.sync.getState().status !== 'ok') {
      syncStore.pushedRecords.forEach(record => events.unacknowledgedIds.add(record.id));
    }
  }

  async function setSyncOn(device: SimulatedDevice, isOn: boolean) {
    device.app.sync.getState().setSyncOn(isOn);
    await syncDevice(device);
  }

  async function runStep(device: SimulatedDevice) {
    const percentile = random.pickInteger(100);
    if (percentile < 55) {
      await random.pickItem(USER_ACTIONS)?.(device, random);
    } else if (percentile < 73) {
      await syncDevice(device);
    } else if (percentile < 77) {
      await Promise.all(devices.map(syncDevice));
    } else if (percentile < 82) {
      device.services.syncStore.pushFailureIndex = random.pickInteger(4);
      await syncDevice(device);
    } else if (percentile < 87) {
      await device.relaunch();
    } else if (percentile < 90) {
      await setSyncOn(device, random.pickInteger(3) > 0);
    } else if (percentile < 92) {
      device.offlineUntil = elapsedTime + random.pickInteger(MAX_OFFLINE_DAY_COUNT * DAY_MS);
    } else if (percentile < 98) {
      advanceTime(random.pickInteger(20 * DAY_MS));
      // A toast, and so its Undo, does not last for days.
      devices.forEach(({ app }) => app.toasts.getState().dismissToast());
    } else if (percentile === 98) {
      events.hasExpiredTokens = true;
      cloud.expireChangeTokens();
    } else if (canLoseZone) {
      events.hasLostZone = true;
      cloud.removeZone('zoneNotFound');
    }
  }

  for (const device of devices) {
    await device.loadLists();
    await setSyncOn(device, random.pickInteger(5) > 0);
  }
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const device = random.pickItem(devices);
    if (device) {
      advanceTime(random.pickInteger(2) * random.pickInteger(10 * MINUTE_MS));
      await runStep(device);
    }
  }

  // With equal clocks every device expires the same entries, and a blank tab defers no change.
  const endTime = Math.max(...devices.map(({ services }) => services.clock.time));
  for (const device of devices) {
    device.services.clock.time = endTime;
    device.services.syncStore.pushFailureIndex = null;
    device.offlineUntil = 0;
    device.app.tabs.getState().openBlankTab({ isPrivate: false });
    await device.app.history.getState().entryCollection.removeObsoleteRecords();
    await device.app.history.getState().clearCollection.removeObsoleteRecords();
  }
  for (let roundIndex = 0; roundIndex < SETTLING_ROUND_COUNT; roundIndex += 1) {
    for (const device of devices) {
      await setSyncOn(device, true);
    }
  }

  const [finalRecords = [], ...otherRecords] = devices.map(({ app }) => readVisibleRecords(app));
  const cloudRecords = [...cloud.recordsById.values()].filter(({ payload }) => payload !== '');
  const serializedSets = [finalRecords, ...otherRecords, cloudRecords].map(records =>
    records.map(serializeVersion).sort().join('\n'),
  );
  if (new Set(serializedSets).size > 1) {
    violations.push('the devices and the cloud differ');
  }
  const result = log.checkRecords(finalRecords, endTime);
  return {
    violations: [...violations, ...result.violations],
    exemptions: result.exemptions,
    writeCount: log.versions.length,
    purgeCount: events.purgedIds.size,
  };
}
