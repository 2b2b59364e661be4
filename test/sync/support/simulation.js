import { createCipheriv } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { buildBothPaidChanges } from '../../../src/domain/payments/revisionChanges';
import { createNodeCrypto } from '../../support/nodeCrypto';
import { COMMANDS } from './commands';
import * as invariants from './invariants';
import { createModel } from './model';
import { createSimulatedDevice } from './simulatedDevice';
import { CHANGE_BUILDERS, getLedger } from './userActions';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 20_000;

function createDeterministicCrypto() {
  const keystream = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  return createNodeCrypto((length) => keystream.update(Buffer.alloc(length)));
}

function buildConflictResolutions({ ledger, createId }) {
  return ledger.paymentIndex.conflicts.flatMap((conflict) => buildBothPaidChanges(conflict, { createId }));
}

/** Three devices of two members, and the model of what they must end up showing. */
function createSimulation(backend, latenciesMs) {
  const model = createModel();
  const crypto = createDeterministicCrypto();
  const householdKey = crypto.getRandomBytes(32);
  let stepCount = 0;

  function getLatencyMs() {
    stepCount += 1;
    return latenciesMs[stepCount % latenciesMs.length];
  }

  const devices = [backend.memberIds[0], ...backend.memberIds].map((userId) =>
    createSimulatedDevice({
      backend,
      userId,
      householdKey,
      crypto,
      getLatencyMs,
      onChange: model.recordOutbox,
    }),
  );

  async function waitUntil(isConditionMet) {
    for (let elapsedMs = 0; !isConditionMet(); elapsedMs += POLL_INTERVAL_MS) {
      if (elapsedMs > TIMEOUT_MS) throw new Error(`${isConditionMet.name} is false after ${TIMEOUT_MS} ms`);
      await backend.advanceTime(POLL_INTERVAL_MS);
    }
  }

  /** Resolves with whether `operation` finished before the app was killed. */
  async function waitForOperation(device, operation) {
    let isSettled = false;
    Promise.allSettled([operation]).then(() => {
      isSettled = true;
    });
    const isOperationOver = () => isSettled || !device.engine;
    await waitUntil(isOperationOver);
    if (isSettled) await operation;
    return isSettled;
  }

  async function ensureAppIsRunning(device) {
    while (!device.engine) await waitForOperation(device, device.launchApp());
    if (device.state.syncState.phase === 'ready') invariants.assertOwnPaymentsAreVisible(device, model);
  }

  async function saveAction(device, buildChanges, choice) {
    const { records, syncState } = device.state;
    if (syncState.phase !== 'ready') return;
    const changes = buildChanges({
      ledger: getLedger(device),
      choice,
      userId: device.userId,
      createId: crypto.createId,
    });
    if (changes.length === 0) return;

    const isSaved = await waitForOperation(device, device.engine.saveChanges(changes));
    if (!isSaved) return;
    const action = model.getLastRecordedAction();
    invariants.assertActionHoldsChanges(action, changes);
    invariants.assertActionFollowsSeenEdits(action, records);
  }

  async function discardEntry(device, entryId) {
    await waitForOperation(device, device.engine.discardEntry(entryId));
    // If a kill prevented the discard, the next launch shows the entry and the model records it again.
    model.discardAction(entryId);
  }

  function areDevicesInAgreement() {
    return devices.every(({ state }) => isDeepStrictEqual(state.records, devices[0].state.records));
  }

  /** Ends every fault, then waits until all outboxes are empty and all devices show the same records. */
  async function convergeDevices() {
    for (const device of devices) {
      device.stepsUntilKill = Infinity;
      device.commitFaults.length = 0;
      device.storage.setFull(false);
      device.network.setOnline(true);
      await ensureAppIsRunning(device);
    }
    await waitUntil(function areOutboxesEmpty() {
      for (const device of devices) COMMANDS.retryRefusedEntry({ device });
      return devices.every(
        ({ state }) => state.syncState.phase === 'ready' && state.outboxEntries.length === 0,
      );
    });
    await backend.recoverMissedWrites?.();
    await waitUntil(areDevicesInAgreement);
  }

  return { model, devices, ensureAppIsRunning, saveAction, discardEntry, convergeDevices };
}

/**
 * Runs one generated scenario and asserts the invariants. `backend` is `{ householdId, memberIds, clock,
 * connectDatabase(userId, network), advanceTime(durationMs), recoverMissedWrites? }`.
 */
export async function runScenario(backend, { commands, latenciesMs }) {
  const simulation = createSimulation(backend, latenciesMs);
  const { model, devices } = simulation;
  try {
    await simulation.convergeDevices();
    await simulation.saveAction(devices[0], CHANGE_BUILDERS.createDebt, 0);
    await simulation.convergeDevices();

    for (const command of commands) {
      const device = devices[command.deviceIndex];
      device.storage.setFull(false);
      await simulation.ensureAppIsRunning(device);
      await COMMANDS[command.name]({ ...command, simulation, device });
      await backend.advanceTime(command.pauseMs);
    }

    await simulation.convergeDevices();
    // Concurrent payments of one commitment count only after a member answers "We both paid".
    while (getLedger(devices[0]).paymentIndex.conflicts.length > 0) {
      await simulation.saveAction(devices[0], buildConflictResolutions);
      await simulation.convergeDevices();
    }

    invariants.assertRecordsMatchModel(devices[0], model);
    invariants.assertPlansBalance(devices[0]);
    invariants.assertEachPaymentCountsOnce(devices[0], model);
  } finally {
    for (const device of devices) device.killApp();
  }
}
