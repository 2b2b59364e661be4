let pendingReplacement = Promise.resolve();

async function applyNotifications(push, notifications) {
  await push.cancelAll();
  const permission = await push.getPermission();
  if (permission !== 'granted') return permission;

  await Promise.all(notifications.map((notification) => push.schedule(notification)));
  return permission;
}

/**
 * Replaces everything scheduled on the device with `notifications`. Resolves with the permission, or with
 * 'unreachable' if `push` fails. Calls are serialized, so an earlier one cannot schedule after a later one.
 */
export function replaceNotifications(push, notifications) {
  pendingReplacement = pendingReplacement
    .then(() => applyNotifications(push, notifications))
    .catch(() => 'unreachable');
  return pendingReplacement;
}
