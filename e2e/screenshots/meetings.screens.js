import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { addMeeting } from '../../dev/seed/meetings';
import { buildArchiveBucketChanges } from '../../src/domain/buckets/bucketChanges';
import { addDays, getDayOfMonth } from '../../src/domain/dates';
import { FREE_LIMITS } from '../../src/domain/entitlements';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { goOnline, openRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { hideAmounts, removePartner } from './support/planStates';
import { fillStorage, stallStorage } from './support/storageStates';

/** Extends the demo plan with an unfunded bill and a plan that no longer balances. */
function buildFullAgenda(builder, couple) {
  DEMO_PLAN.buildPlan(builder, couple);
  const dueDay = getDayOfMonth(addDays(couple.today, 5));
  builder.addBucket({ name: 'Car insurance', kind: 'bill', icon: 'bill', amount: 128_00, dueDay });
  builder.applyChanges(buildArchiveBucketChanges('starter-3'));
}

function exceedFreeMeetingLimit(builder) {
  for (let index = 0; index <= FREE_LIMITS.meetings; index += 1) addMeeting(builder);
}

test('a meeting with a full agenda', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, buildPlan: buildFullAgenda, isPro: true });

  await openRoute(page, 'Together');
  await captureScreen(page, 'together');

  await openRoute(page, 'MoneyMeeting');
  for (const step of ['funding', 'payments', 'agreements', 'nextMoves']) {
    await captureScreen(page, `meeting-${step}`);
    await getButton(page, t(`meetings.${step}.next`)).click();
  }
  await captureScreen(page, 'meeting-summary');

  await getButton(page, t('meetings.summary.save')).click();
  await captureScreen(page, 'meeting-saved');

  await openRoute(page, 'Activity');
  await captureScreen(page, 'activity');
});

test('history and next moves on the free tier, and after the partner leaves', async ({ openPlan, t }) => {
  const { couple, page } = await openPlan(DEMO_PLAN);
  const latestMeetingRow = page.getByRole('button', {
    name: t('meetings.history.nextMoveCount', { count: 2 }),
  });

  await openRoute(page, 'MeetingHistory');
  await captureScreen(page, 'meeting-history');

  await latestMeetingRow.click();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Ask Visa for a lower APR' }).click();
  await captureScreen(page, 'meeting-detail');

  await page.getByRole('button', { name: 'Check Store card balance' }).click();
  await captureScreen(page, 'next-move-editor');

  await removePartner(couple);
  await goOnline(page);
  await hideAmounts(page, t);
  await openRoute(page, 'Together');
  await captureScreen(page, 'together-former-partner');

  await openRoute(page, 'Activity');
  await captureScreen(page, 'activity-former-partner-amounts-hidden');

  await openRoute(page, 'MeetingHistory');
  await latestMeetingRow.click();
  await captureScreen(page, 'meeting-detail-former-partner-amounts-hidden');

  await openRoute(page, 'MoneyMeeting');
  await getButton(page, t('meetings.funding.next')).click();
  await getButton(page, t('meetings.payments.next')).click();
  await captureScreen(page, 'meeting-agreements-former-partner');
});

test('a meeting beyond the free limit @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ buildPlan: exceedFreeMeetingLimit });
  const meetingRows = page.getByRole('button', {
    name: t('together.activity.events.meeting.saved', { name: 'Alex' }),
  });

  await openRoute(page, 'Activity');
  await meetingRows.last().click();

  await page.getByText(t('meetings.history.limitTitle')).waitFor();
  await captureScreen(page, 'meeting-detail-locked');
});

test('a first meeting with no partner, whose save fails @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasPartner: false });

  await openRoute(page, 'Together');
  await captureScreen(page, 'together-no-partner');

  await openRoute(page, 'Activity');
  await captureScreen(page, 'activity-empty');

  await openRoute(page, 'MeetingHistory');
  await captureScreen(page, 'meeting-history-empty');

  await openRoute(page, 'MoneyMeeting');
  await captureScreen(page, 'meeting-all-clear');

  await getButton(page, t('meetings.funding.next')).click();
  await getButton(page, t('meetings.payments.next')).click();
  await getButton(page, t('meetings.agreements.soloNext')).click();
  await getButton(page, t('meetings.nextMoves.next')).click();
  await captureScreen(page, 'meeting-summary-all-clear');

  await fillStorage(page);
  await getButton(page, t('meetings.summary.save')).click();
  await captureScreen(page, 'meeting-save-failed');

  await stallStorage(page);
  await getButton(page, t('meetings.summary.save')).click();
  await captureScreen(page, 'meeting-saving');

  await openRoute(page, 'Together');
  await openRoute(page, 'NextMoveEditor');
  await getButton(page, t('meetings.editor.save')).click();
  await captureScreen(page, 'next-move-editor-invalid');
});
