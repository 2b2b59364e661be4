// A meeting in progress is a `meetings` record without `heldAt`, so it is encrypted and synced like any other.

import { indexById } from '../arrays';
import { countDaysBetween } from '../dates';
import { buildFieldChanges } from '../recordChanges';

export const MEETING_STEPS = ['funding', 'payments', 'agreements', 'nextMoves', 'summary'];

// After this many days, the steps that a draft has passed are out of date.
const MAX_DRAFT_AGE_DAYS = 7;

/** Lists the finished meetings, oldest first. */
export function listHeldMeetings(records) {
  return records.filter((meeting) => meeting.heldAt).sort((left, right) => left.heldAt - right.heldAt);
}

/** Returns the `heldAt` of a meeting saved at `now`. It follows `latestMeeting` even if a phone's clock is wrong. */
export function getNextHeldAt(latestMeeting, now) {
  return latestMeeting ? Math.max(now, latestMeeting.heldAt + 1) : now;
}

/** Returns the meeting to resume, or `null`. Saving a meeting ends every draft that was started before it. */
export function findDraft(records, latestMeetingId, today) {
  const isResumable = ({ heldAt, previousMeetingId, draftedOn }) =>
    !heldAt &&
    previousMeetingId === latestMeetingId &&
    countDaysBetween(draftedOn, today) <= MAX_DRAFT_AGE_DAYS;
  return records.findLast(isResumable) ?? null;
}

/**
 * Returns a meeting's `items`: agenda items without `source` and with `isResolved`, which is true for each of
 * `earlierItems` that is no longer among the `agendaItems`.
 */
export function mergeMeetingItems(earlierItems, agendaItems) {
  const openItemsById = indexById(agendaItems);
  const items = [...indexById([...earlierItems, ...agendaItems]).values()];
  return items.map(({ source, ...item }) => ({ ...item, isResolved: !openItemsById.has(item.id) }));
}

/** `stepIndex` indexes `MEETING_STEPS`. `previousMeetingId` is the latest finished meeting's id, or `null`. */
export function buildDraftChanges(draft, { stepIndex, items, previousMeetingId }, { today, createId }) {
  // `draftItems` is separate from `items`, so a draft that syncs late cannot alter a finished meeting.
  const fields = { stepIndex, draftItems: items, previousMeetingId, draftedOn: today };
  return buildFieldChanges('meetings', draft?.id ?? createId(), fields);
}

/** Finishes `draft`, which may be `null`. `heldAt` is in ms, and `savedBy` is a uid. */
export function buildSaveMeetingChanges(draft, values, { today, createId }) {
  const { items, nextMoveIds, heldAt, savedBy, wasHeldOnPro } = values;
  const fields = { items, nextMoveIds, heldAt, heldOn: today, savedBy, wasHeldOnPro, draftItems: [] };
  return buildFieldChanges('meetings', draft?.id ?? createId(), fields);
}
