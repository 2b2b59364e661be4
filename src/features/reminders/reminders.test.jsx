import { screen } from '@testing-library/react-native';

import { createFakePush } from '../../../dev/fakePush';
import { addNextMove } from '../../../dev/seed/meetings';
import { toggleSwitch } from '../../../test/support/formActions';
import { renderPlan } from '../../../test/support/renderPlan';
import { enterText, pressButton } from '../../../test/support/screenActions';
import { DEFAULT_REMINDER_SETTINGS } from '../../domain/reminders/reminders';

const RENT_OBLIGATION = { targetId: 'rent', dueMonth: '2027-01' };

/** The app's date is 2027-01-19, and a rent of 900 is due the next day. */
async function renderRentPlan({ pushState = { permission: 'granted' }, isEnabled = true, routeName } = {}) {
  const push = createFakePush(pushState);
  let paymentChanges;
  const app = await renderPlan(
    (builder) => {
      builder.addBill({ id: 'rent', name: 'Rent', amount: 900_00, dueDay: 20 });
      paymentChanges = builder.buildPayment(RENT_OBLIGATION);
    },
    {
      services: { push },
      preferences: { reminderSettings: { ...DEFAULT_REMINDER_SETTINGS, isEnabled } },
      route: routeName && { name: routeName },
    },
  );
  return { app, push, paymentChanges, getScheduled: () => push.store.getState().scheduledReminders };
}

describe('scheduling', () => {
  test('requests permission and schedules when reminders are enabled', async () => {
    const { app, getScheduled } = await renderRentPlan({
      pushState: { permission: 'undetermined' },
      isEnabled: false,
      routeName: 'Reminders',
    });

    await toggleSwitch(app, 'Remind me');

    expect(getScheduled()[0]).toMatchObject({
      title: 'Due soon',
      triggerTime: Date.parse('2027-01-20T09:00'),
    });
  });

  test('puts no name or amount in the notification text', async () => {
    const { getScheduled } = await renderRentPlan();

    expect(new Set(getScheduled().map(({ title, body }) => `${title}: ${body}`))).toEqual(
      new Set([
        'Due soon: A payment is coming due. Confirm it once it’s paid.',
        'Past due: A payment’s due date has passed. Already paid? Confirm it in your plan.',
      ]),
    );
  });

  test('reschedules at the chosen time', async () => {
    const { app, getScheduled } = await renderRentPlan({ routeName: 'Reminders' });

    await pressButton(app, /Time of day/);
    await enterText(app, 'time picker', '18:30');
    await pressButton(app, 'Done');

    expect(getScheduled()[0].triggerTime).toBe(Date.parse('2027-01-20T18:30'));
  });

  test('cancels only the kind that is switched off', async () => {
    const { app, getScheduled } = await renderRentPlan({ routeName: 'Reminders' });

    await toggleSwitch(app, 'Past due');

    expect(new Set(getScheduled().map(({ title }) => title))).toEqual(new Set(['Due soon']));
  });

  test('cancels everything when reminders are disabled', async () => {
    const { app, getScheduled } = await renderRentPlan({ routeName: 'Reminders' });

    await toggleSwitch(app, 'Remind me');

    expect(getScheduled()).toEqual([]);
  });

  test('cancels the paid month once the partner’s confirmation has synced', async () => {
    const { app, getScheduled, paymentChanges } = await renderRentPlan();

    await app.savePartnerChanges(paymentChanges);

    expect(getScheduled()[0].triggerTime).toBe(Date.parse('2027-02-17T09:00'));
  });

  test.each(['signOut', 'leaveHousehold', 'deleteAccount'])(
    'cancels everything on %s',
    async (actionName) => {
      const { app, getScheduled } = await renderRentPlan();

      await app.runAction(() => app.sessionStore.getState()[actionName]());

      expect(getScheduled()).toEqual([]);
    },
  );
});

describe('pressing a notification', () => {
  test('opens its obligation', async () => {
    const { app, push, getScheduled } = await renderRentPlan();

    await app.runAction(() => push.simulatePress(getScheduled()[0]));

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Obligation', params: RENT_OBLIGATION });
  });

  test('opens its obligation from a cold start', async () => {
    const { app, push, getScheduled } = await renderRentPlan();
    screen.update(<></>);
    push.simulatePress(getScheduled()[0]);

    await app.restart();

    expect(app.getCurrentRoute()).toMatchObject({ name: 'Obligation', params: RENT_OBLIGATION });
  });

  test('opens the list if its reminder is already resolved', async () => {
    const { app, push, getScheduled, paymentChanges } = await renderRentPlan();
    const [notification] = getScheduled();
    await app.savePartnerChanges(paymentChanges);

    await app.runAction(() => push.simulatePress(notification));

    expect(app.getCurrentRoute().name).toBe('ReminderList');
  });
});

describe('in-app reminders', () => {
  test.each([{ permission: 'denied' }, { isReachable: false }])(
    'are linked from Home with %j',
    async (pushState) => {
      const { app } = await renderRentPlan({ pushState });

      await pressButton(app, /1 more reminder/);

      expect(screen.getByRole('button', { name: '$900 due tomorrow' })).toBeOnTheScreen();
    },
  );

  test('are not linked from Home while notifications are delivered', async () => {
    await renderRentPlan();

    expect(screen.queryByRole('button', { name: /1 more reminder/ })).toBeNull();
  });

  test('link to the system settings when permission is denied', async () => {
    const { app, push } = await renderRentPlan({
      pushState: { permission: 'denied' },
      routeName: 'ReminderList',
    });

    await pressButton(app, /Open your phone’s settings/);

    expect(push.store.getState().hasOpenedSystemSettings).toBe(true);
  });

  test('are scheduled once permission is granted in the system settings', async () => {
    const { app, push, getScheduled } = await renderRentPlan({ pushState: { permission: 'denied' } });
    push.store.setState({ permission: 'granted' });

    await app.setAppState('active');

    expect(getScheduled()[0].title).toBe('Due soon');
  });

  test.each([
    ['2027-01-18', 'Your next move was due Jan 18'],
    ['2027-01-19', 'Your next move, due Jan 19'],
  ])('describe a next move due on %s as "%s"', async (dueDate, expectedText) => {
    await renderPlan((builder) => addNextMove(builder, { dueDate }), {
      route: { name: 'ReminderList' },
      startDate: '2027-01-10',
    });

    expect(screen.getByRole('button', { name: expectedText })).toBeOnTheScreen();
  });

  test('have an empty state', async () => {
    await renderPlan(() => {}, { route: { name: 'ReminderList' } });

    expect(screen.getByRole('heading', { name: 'Nothing to remember' })).toBeOnTheScreen();
  });
});
