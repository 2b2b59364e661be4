import fc from 'fast-check';

import { HOUR_MS } from '../../../functions/shared/durations';
import { CHANGE_BUILDERS, getLedger, pickItem } from './userActions';

const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_OFFSETS_MS = [0, 5 * HOUR_MS, -5 * HOUR_MS, 3 * YEAR_MS, -3 * YEAR_MS];

/** Enough steps to reach any point of a save, its commit and the cache writes that follow. */
const MAX_STEPS_UNTIL_KILL = 24;

/** Enough steps to reach any point of a launch or a first sync. */
const MAX_LAUNCH_STEPS = 200;

const findRefusedEntry = (device) => device.state.outboxEntries.find((entry) => entry.refusal);

function saveRandomAction({ simulation, device, choice, actionName }) {
  // A device that was killed before it cached the whole first debt has none until its listener reports.
  const hasDebts = getLedger(device).targets.length > 0;
  return simulation.saveAction(device, CHANGE_BUILDERS[hasDebts ? actionName : 'createDebt'], choice);
}

export const COMMANDS = {
  saveAction: saveRandomAction,

  saveWithKill(command) {
    command.device.stepsUntilKill = command.choice % MAX_STEPS_UNTIL_KILL;
    return saveRandomAction(command);
  },

  saveWithCommitFault(command) {
    command.device.commitFaults.push(pickItem(['refusal', 'lostAcknowledgement'], command.choice));
    return saveRandomAction(command);
  },

  async saveThenFillStorage(command) {
    await saveRandomAction(command);
    command.device.storage.setFull(true);
  },

  scheduleKill({ device, choice }) {
    device.stepsUntilKill = choice % MAX_STEPS_UNTIL_KILL;
  },

  async corruptCache({ device, choice }) {
    device.killApp();
    const keys = await device.storage.getAllKeys();
    const cacheKeys = keys.filter((key) => key.includes('/cache/'));
    await device.storage.setItem(pickItem(cacheKeys, choice), 'corrupt');
    device.stepsUntilKill = choice % MAX_LAUNCH_STEPS;
  },

  toggleConnection: ({ device }) => device.network.setOnline(!device.network.isOnline()),

  setClock({ device, choice }) {
    device.clockOffsetMs = pickItem(CLOCK_OFFSETS_MS, choice);
  },

  retryRefusedEntry({ device }) {
    const entry = findRefusedEntry(device);
    if (entry) device.engine.retryEntry(entry.id);
  },

  async discardRefusedEntry({ simulation, device }) {
    const entry = findRefusedEntry(device);
    if (entry) await simulation.discardEntry(device, entry.id);
  },
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    { weight: 1, arbitrary: fc.constant('saveAction') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(COMMANDS)) },
  ),
  deviceIndex: fc.nat(2),
  actionName: fc.constantFrom('confirmPayment', 'savePlan', ...Object.keys(CHANGE_BUILDERS)),
  choice: fc.nat(9999),
  pauseMs: fc.nat(20),
});

/** `latenciesMs` is cycled through for the steps of all devices, which varies how they interleave. */
export const scenarioArbitrary = fc.noBias(
  fc.record({
    commands: fc.array(commandArbitrary, { maxLength: 40, size: 'max' }),
    latenciesMs: fc.array(fc.constantFrom(0, 1, 1, 2, 9), { minLength: 1, maxLength: 13, size: 'max' }),
  }),
);
