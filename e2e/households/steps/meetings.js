import { getButton } from '../../support/locators';
import { expectMessage, pressButton } from './controls';

/** Presses the forward button of each of `stepNames`: 'funding', 'payments', 'agreements' or 'nextMoves'. */
export async function finishMeetingSteps(phone, ...stepNames) {
  for (const stepName of stepNames) await pressButton(phone, `meetings.${stepName}.next`);
}

/** Presses the button `key` below the agenda item `title`. */
export async function pressItemAction({ page, t }, title, key) {
  const button = getButton(page, t(key));
  const containers = page.locator('div', { hasText: title }).filter({ has: button });
  // The last match is the innermost.
  await containers.last().locator(button).click();
}

export async function completeNextMove({ page }, name) {
  await page.getByRole('checkbox', { name }).click();
}

/** From the Next moves step, saves the meeting and closes it. */
export async function saveMeeting(phone) {
  await finishMeetingSteps(phone, 'nextMoves');
  await pressButton(phone, 'meetings.summary.save');
  await expectMessage(phone, 'meetings.saved.title');
  await pressButton(phone, 'common.actions.done');
}
