/**
 * The reference model: every action that a device has shown in its outbox, except those that its user
 * discarded. It shares no code with the engine.
 */
export function createModel() {
  const actionsById = new Map();

  function listActions() {
    const compareActions = (first, second) =>
      first.editTime - second.editTime || (first.id < second.id ? -1 : 1);
    return [...actionsById.values()].sort(compareActions);
  }

  return {
    recordOutbox(device) {
      for (const entry of device.state.outboxEntries) actionsById.set(entry.id, { ...entry, device });
    },

    discardAction: (actionId) => actionsById.delete(actionId),

    getLastRecordedAction: () => [...actionsById.values()].at(-1),

    /** Returns the fields of every payment, with its `id` and the `device` that saved it. */
    listPayments() {
      return listActions().flatMap(({ changes, device }) =>
        changes
          .filter((change) => change.fields.kind === 'payment')
          .map((change) => ({ ...change.fields, id: change.recordId, device })),
      );
    },

    /** Applies all actions in edit-time order. A record whose creation was discarded does not exist. */
    getFieldsByPath() {
      const fieldsByPath = {};
      const createdPaths = new Set();
      for (const { collection, recordId, fields, isCreation } of listActions().flatMap(
        ({ changes }) => changes,
      )) {
        const path = `${collection}/${recordId}`;
        fieldsByPath[path] = { ...fieldsByPath[path], ...fields };
        if (isCreation) createdPaths.add(path);
      }
      return Object.fromEntries([...createdPaths].map((path) => [path, fieldsByPath[path]]));
    },
  };
}
