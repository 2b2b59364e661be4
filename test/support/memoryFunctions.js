import { ServiceError } from '../../src/services/ServiceError';

/** One device's functions service on the `callables` of a `createMemoryBackend()`. */
export function createMemoryFunctions({ callables, network, getUser }) {
  const calls = [];
  const faultsByName = new Map();

  return {
    /** `{ name, data }` of each call that reached the server. */
    calls,

    async call(name, data = {}) {
      if (!network.isOnline()) throw new ServiceError('unreachable');
      calls.push({ name, data });

      const fault = faultsByName.get(name);
      faultsByName.delete(name);
      if (fault && !fault.isExecuted) throw new ServiceError(fault.code);

      const result = await callables[name](getUser(), data);
      if (fault) throw new ServiceError(fault.code);
      return result ?? {};
    },

    /** Test control: the next call of `name` has no effect and rejects with `code`. */
    refuseNextCall(name, code = 'unreachable') {
      faultsByName.set(name, { code, isExecuted: false });
    },

    /** Test control: the next call of `name` takes effect, then rejects as unreachable. */
    loseNextResponse(name) {
      faultsByName.set(name, { code: 'unreachable', isExecuted: true });
    },
  };
}
