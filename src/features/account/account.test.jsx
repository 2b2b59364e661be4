import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { enterText, pressButton } from '../../../test/support/screenActions';
import { ALEX, HOUSEHOLD_ID, SAM } from '../../../test/support/testHousehold';

const RENAME_PLAN_CHANGES = [{ collection: 'settings', recordId: 'plan', fields: { name: 'Team zero' } }];

describe('Members', () => {
  const route = { name: 'Members' };

  test('renames the member without undoing the partner’s concurrent change of the plan name', async () => {
    const app = await renderApp({ route });
    await pressButton(app, /Your name/);
    await enterText(app, 'Your name', ' Alexandra ');
    await app.savePartnerChanges(RENAME_PLAN_CHANGES);

    await pressButton(app, 'Save changes');

    expect(screen.getByText('Alexandra (you)')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Team zero' })).toBeVisible();
  });

  test('marks a plan renamed offline as not synced', async () => {
    const app = await renderApp({ route });
    await app.goOffline();
    await pressButton(app, /Plan name/);
    await enterText(app, 'Plan name', 'Team zero');

    await pressButton(app, 'Save changes');

    expect(screen.getByRole('heading', { name: 'Team zero' })).toBeVisible();
    expect(screen.getByText('Not synced')).toBeVisible();
  });

  test('changes the currency of a plan with no amounts', async () => {
    const app = await renderApp({ route: { name: 'PlanDetails' } });
    await pressButton(app, 'Currency, US dollar USD');
    await app.runAction(() => fireEvent.press(screen.getByRole('radio', { name: /Euro/ })));

    await pressButton(app, 'Save changes');

    expect(app.getRecords('settings')[0].currency).toBe('EUR');
  });

  describe('with a pay schedule', () => {
    const paySchedule = { frequency: 'monthly', daysOfMonth: [29], expectedAmount: 1900_00 };
    const partnerChanges = [{ collection: 'profiles', recordId: SAM.id, fields: { paySchedule } }];

    test('shows the next payday', async () => {
      await renderApp({ route, partnerChanges });

      expect(screen.getByText('Once a month · next on Jan 29')).toBeVisible();
    });

    test('locks the currency', async () => {
      await renderApp({ route, partnerChanges });

      expect(screen.getByText('Fixed now that your plan holds amounts')).toBeVisible();
      expect(screen.queryByRole('button', { name: /Currency/ })).toBeNull();
    });
  });
});

describe('Leave Household', () => {
  const route = { name: 'LeaveHousehold' };

  test.each([
    ['Your partner keeps the plan', true],
    ['The plan is deleted', false],
  ])('says "%s" when hasPartner is %s', async (expectedText, hasPartner) => {
    await renderApp({ route, hasPartner });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('counts the unsent edits that would be lost', async () => {
    const app = await renderApp({ route });
    await app.goOffline();

    await app.saveChanges(RENAME_PLAN_CHANGES);

    expect(screen.getByText('1 unsent change will be lost')).toBeVisible();
  });

  test('points the subscriber to the store', async () => {
    await renderApp({ route, isPro: true });

    expect(screen.getByText('Your subscription isn’t canceled')).toBeVisible();
    expect(screen.getByRole('link', { name: /App Store/ })).toBeVisible();
  });

  test('reports an unreachable server and keeps the plan', async () => {
    const app = await renderApp({ route });
    await app.goOffline();
    await pressButton(app, 'Leave household');

    await pressButton(app, 'Yes, leave');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach Zeroward/);
    expect(app.sessionStore.getState().stage).toBe('ready');
  });

  test('leaves from a locked phone', async () => {
    const app = await renderApp({ stage: 'locked', route });
    await pressButton(app, 'Leave household');

    await pressButton(app, 'Yes, leave');

    expect(app.backend.server.getHousehold(HOUSEHOLD_ID).memberIds).toEqual([SAM.id]);
    expect(app.getCurrentRoute().name).toBe('HouseholdSetup');
  });
});

test.each(['ready', 'locked', 'noHousehold'])('deletes the account in stage %s', async (stage) => {
  const app = await renderApp({ stage, route: { name: 'DeleteAccount' } });
  await pressButton(app, 'Delete account');

  await pressButton(app, 'Yes, delete my account');

  expect(app.backend.accounts.findAccount(ALEX.email)).toBeUndefined();
  expect(app.getCurrentRoute().name).toBe('Welcome');
});
