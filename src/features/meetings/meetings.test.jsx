import { fireEvent, screen } from '@testing-library/react-native';

import { addMeeting } from '../../../dev/seed/meetings';
import { renderPlan } from '../../../test/support/renderPlan';
import { pressButton } from '../../../test/support/screenActions';
import { createTestPlan } from '../../../test/support/testPlan';
import { buildProposalChanges, buildResponseChanges } from '../../domain/agreements/agreementChanges';
import { buildCompletionChanges } from '../../domain/meetings/nextMoves';

const FORWARD_LABELS = ['Next: payments', 'Next: agreements', 'Next: who does what', 'Next: summary'];

function addPastDueDebt(builder) {
  builder.addDebt({ id: 'visa', name: 'Visa card', minimum: 50_00, dueDay: 15 });
  builder.setPaySchedule('alex', { frequency: 'monthly', daysOfMonth: [1], expectedAmount: 1000_00 });
}

async function advanceSteps(app, firstStep, lastStep) {
  for (const label of FORWARD_LABELS.slice(firstStep - 1, lastStep - 1)) await pressButton(app, label);
}

async function renderMeeting({ step = 1, buildPlan = addPastDueDebt, ...options } = {}) {
  const app = await renderPlan(buildPlan, {
    startDate: '2027-01-01',
    route: { name: 'MoneyMeeting' },
    ...options,
  });
  await advanceSteps(app, 1, step);
  return app;
}

function renderStaleAgreement(options) {
  const changeOptions = { today: '2027-01-01', createId: () => 'agreement' };
  const terms = {
    debtId: 'visa',
    borrowerId: null,
    splitMethod: 'even',
    shares: { alex: 50, sam: 50 },
    reviewBy: '2027-01-10',
  };
  function buildPlan(builder) {
    addPastDueDebt(builder);
    builder.applyChanges(buildProposalChanges(terms, changeOptions));
  }
  const partnerChanges = buildResponseChanges('agreement', 'accepted', changeOptions);
  return renderMeeting({ step: 3, buildPlan, partnerChanges, ...options });
}

describe('a meeting', () => {
  test('shows an all-clear state with a prompt when a step has no items', async () => {
    await renderMeeting({ buildPlan: () => {} });

    expect(screen.getByRole('heading', { name: 'Everything is funded' })).toBeOnTheScreen();
    expect(screen.getByText('Ask each other')).toBeOnTheScreen();
  });

  test('reports a payment confirmed in step 2 as resolved in the summary', async () => {
    const app = await renderMeeting({ step: 2 });

    await pressButton(app, 'Confirm paid');
    await pressButton(app, 'Confirm $50 paid');
    await advanceSteps(app, 2, 5);

    expect(screen.getByText('Visa card')).toBeOnTheScreen();
    expect(screen.queryByText('Left open')).toBeNull();
  });

  test('renews a stale agreement without leaving step 3', async () => {
    const app = await renderStaleAgreement({ isPro: true });

    await pressButton(app, 'Renew as is');

    expect(screen.getByText('Alex made a proposal')).toBeOnTheScreen();
  });

  test('lists a stale agreement without its Pro action after a lapse', async () => {
    await renderStaleAgreement({ hasLapsed: true });

    expect(screen.getByText('Review was due Jan 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Renew as is' })).toBeNull();
  });

  test('turns the suggestion into a next move', async () => {
    const app = await renderMeeting({ step: 4 });

    await pressButton(app, /Check on the Visa card payment/);
    await pressButton(app, 'Save next move');

    expect(screen.getByRole('checkbox', { name: 'Check on the Visa card payment' })).toBeOnTheScreen();
  });

  test('resumes at the same step after a restart', async () => {
    const app = await renderMeeting({ step: 2 });

    await app.restart();
    await app.navigate('Together');
    await pressButton(app, 'Resume Meeting');

    expect(screen.getByText('Step 2 of 5 · Unconfirmed debt payments')).toBeOnTheScreen();
  });

  test('is saved once, with its tier, on a double tap', async () => {
    const app = await renderMeeting({ step: 5, isPro: true });

    fireEvent.press(screen.getByRole('button', { name: 'Save meeting' }));
    await pressButton(app, 'Save meeting');

    expect(app.getRecords('meetings')).toMatchObject([{ heldOn: '2027-01-19', wasHeldOnPro: true }]);
  });

  test('shows in its summary a next move that the partner completes later', async () => {
    const app = await renderMeeting({ step: 4 });
    await pressButton(app, /Check on the Visa card payment/);
    for (const name of ['Save next move', 'Next: summary', 'Save meeting', 'See the summary']) {
      await pressButton(app, name);
    }

    const completion = { memberId: 'sam', date: '2027-01-19', time: app.services.clock.now() };
    await app.savePartnerChanges(buildCompletionChanges(app.getRecords('nextMoves')[0].id, completion));

    expect(screen.getByRole('checkbox', { name: 'Check on the Visa card payment' })).toBeChecked();
  });

  test('ends on Save after a meeting from a phone whose clock is ahead', async () => {
    const buildPlan = (builder) => addMeeting(builder, { heldAt: Date.parse('2030-01-01') });
    const app = await renderMeeting({ step: 5, buildPlan });

    await pressButton(app, 'Save meeting');

    expect(screen.getByRole('heading', { name: 'Meeting saved' })).toBeOnTheScreen();
  });

  test('ends when the partner saves it on another phone', async () => {
    const app = await renderMeeting();
    const builder = createTestPlan({ today: '2027-01-19' });
    addMeeting(builder, { savedBy: 'sam' });

    await app.savePartnerChanges(builder.actions.at(-1).changes);

    expect(screen.getByRole('heading', { name: 'Sam saved this meeting' })).toBeOnTheScreen();
  });
});

describe('the history of four meetings on the free tier', () => {
  function addMeetings(builder) {
    for (const date of ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07']) {
      builder.setToday(date);
      addMeeting(builder);
    }
  }
  const renderHistory = () =>
    renderPlan(addMeetings, { startDate: '2027-01-01', route: { name: 'MeetingHistory' } });

  test('opens the third newest', async () => {
    const app = await renderHistory();

    await pressButton(app, /Jan 5/);

    expect(screen.getByRole('heading', { name: 'Tuesday, January 5' })).toBeOnTheScreen();
  });

  test('shows the Paywall for the oldest', async () => {
    const app = await renderHistory();

    await pressButton(app, /Jan 4/);

    expect(app.getCurrentRoute().name).toBe('Paywall');
  });

  test('keeps the oldest locked when its route is opened directly', async () => {
    const app = await renderHistory();

    await app.navigate('MeetingDetail', { meetingId: app.getRecords('meetings')[0].id });

    expect(screen.getByRole('button', { name: 'See Zeroward Pro' })).toBeOnTheScreen();
  });
});
