import { screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { DAY_MS } from '../../../functions/shared/durations';
import { renderApp } from '../../../test/support/renderApp';
import { enterText, pressButton } from '../../../test/support/screenActions';
import { ALEX, HOUSEHOLD_ID, SAM } from '../../../test/support/testHousehold';

const FIRST_CODE = 'K7M2QA';
const SECOND_CODE = 'K7M2QB';

const getCodeTiles = () => screen.getByRole('img', { name: /^Code: / });
const renderInvitation = () => renderApp({ hasPartner: false, route: { name: 'InvitePartner' } });
const renderJoinPlan = () => renderApp({ stage: 'noHousehold', route: { name: 'JoinPlan' } });

async function renderCreatedPlan() {
  const app = await renderApp({ stage: 'noHousehold' });
  await enterText(app, 'Your name', 'Alex');
  await enterText(app, 'Plan name', 'Us <3 & co');
  await pressButton(app, 'Create our plan');
  return app;
}

async function submitJoinForm(app, text) {
  await enterText(app, 'Invite code', text);
  await enterText(app, 'Your name', 'Alex');
  await pressButton(app, 'Join plan');
}

function openInviteLink(app, code) {
  return app.runAction(() => {
    for (const [, onUrl] of Linking.addEventListener.mock.calls) onUrl({ url: `zeroward://join/${code}` });
  });
}

async function joinAsSam(app) {
  await app.runAction(() => app.backend.callables.joinHousehold(SAM, { code: FIRST_CODE }));
  await app.savePartnerChanges([
    { collection: 'profiles', recordId: SAM.id, fields: { displayName: 'Sam' } },
  ]);
}

describe('Household Setup', () => {
  test('creates the plan with its starter buckets', async () => {
    const app = await renderCreatedPlan();

    expect(app.getRecords('buckets').map(({ name }) => name)).toEqual([
      'Groceries',
      'Everyday spending',
      'Emergency fund',
    ]);
  });

  test('leads to an invite code for the new plan', async () => {
    await renderCreatedPlan();

    expect(screen.getByText('Code for Us <3 & co')).toBeVisible();
    expect(getCodeTiles()).toHaveTextContent(FIRST_CODE);
  });

  test('signs out', async () => {
    const app = await renderApp({ stage: 'noHousehold' });
    await pressButton(app, 'Back');

    await pressButton(app, 'Sign out');

    expect(app.getCurrentRoute().name).toBe('Welcome');
  });
});

describe('Invite Partner', () => {
  test('shares a link to the code', async () => {
    const app = await renderInvitation();

    await pressButton(app, 'Share invite');

    expect(app.services.shareSheet.sharedMessages[0]).toContain(`zeroward://join/${FIRST_CODE}`);
  });

  test('copies the code', async () => {
    const app = await renderInvitation();

    await pressButton(app, 'Copy');

    expect(setStringAsync).toHaveBeenLastCalledWith(FIRST_CODE);
  });

  test('shows the same code after a restart', async () => {
    const app = await renderInvitation();
    await app.advanceClock(2 * DAY_MS);

    await app.restart();
    await app.navigate('InvitePartner');

    expect(getCodeTiles()).toHaveTextContent(FIRST_CODE);
    expect(screen.getByText('Expires in 5 days')).toBeVisible();
  });

  test('replaces a working code after asking', async () => {
    const app = await renderInvitation();
    await pressButton(app, 'New code');

    await pressButton(app, 'Replace code');

    expect(getCodeTiles()).toHaveTextContent(SECOND_CODE);
  });

  test('renews an expired code', async () => {
    const app = await renderInvitation();
    await app.advanceClock(7 * DAY_MS);

    await pressButton(app, 'Get a new code');

    expect(getCodeTiles()).toHaveTextContent(SECOND_CODE);
  });

  test('creates the code on a retry after being offline', async () => {
    const app = await renderApp({ hasPartner: false });
    await app.goOffline();
    await app.navigate('InvitePartner');
    await app.goOnline();

    await pressButton(app, 'Try again');

    expect(getCodeTiles()).toHaveTextContent(FIRST_CODE);
  });

  test('shows who joined', async () => {
    const app = await renderInvitation();

    await joinAsSam(app);

    expect(screen.getByRole('heading', { name: 'Sam has joined' })).toBeVisible();
  });

  test('shows a new code and the history warning after the partner has left', async () => {
    const app = await renderInvitation();
    await joinAsSam(app);

    await app.runAction(() => app.backend.callables.leaveHousehold(SAM));

    expect(getCodeTiles()).toHaveTextContent(SECOND_CODE);
    expect(screen.getByText('They’ll see this plan’s history')).toBeVisible();
  });
});

describe('Join Plan', () => {
  test('joins with a code typed in lower case with a hyphen', async () => {
    const app = await renderJoinPlan();
    app.createPartnerInvite();

    await submitJoinForm(app, 'k7m-2qa');

    expect(app.getCurrentRoute().name).toBe('Home');
  });

  test('pastes the code out of a message', async () => {
    const app = await renderJoinPlan();
    getStringAsync.mockResolvedValueOnce(`Here you go: ${FIRST_CODE}. Love you!`);

    await pressButton(app, 'Paste code');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(FIRST_CODE);
  });

  test.each([
    ['K7M', /Enter all 6 characters/],
    ['K7M2Q0', /never contain I, O, 0 or 1/],
    ['ZZZZZZ', /don’t recognize that code/],
  ])('keeps the refused code %s and names the cause', async (code, expectedMessage) => {
    const app = await renderJoinPlan();

    await submitJoinForm(app, code);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(code);
  });

  test('refuses a full household', async () => {
    const app = await renderJoinPlan();
    const code = app.createPartnerInvite();
    app.backend.server.setHousehold(HOUSEHOLD_ID, { memberIds: [SAM.id, 'jo'] });

    await submitJoinForm(app, code);

    expect(screen.getByText('Plan already has two members')).toBeVisible();
  });
});

describe('an invite link', () => {
  test('fills in the code after signing in', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(`zeroward://join/${FIRST_CODE}`);
    const app = await renderApp({ stage: 'signedOut', hasPartner: false });

    await app.runAction(() => app.sessionStore.getState().signInWithPassword(ALEX));

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(FIRST_CODE);
  });

  test('replaces a plan of one after asking', async () => {
    const app = await renderCreatedPlan();
    await openInviteLink(app, app.createPartnerInvite());
    await pressButton(app, 'Join plan');

    await pressButton(app, 'Delete my plan and join');

    expect(app.planStore.getState().household.memberIds).toEqual([SAM.id, ALEX.id]);
  });

  test('offers the free export before replacing a plan of one', async () => {
    const app = await renderCreatedPlan();
    await openInviteLink(app, app.createPartnerInvite());
    await pressButton(app, 'Join plan');

    await pressButton(app, /^Export/);

    expect(screen.getByRole('button', { name: 'Export everything' })).toBeVisible();
  });

  test('is not used up by its sender', async () => {
    const app = await renderInvitation();
    await openInviteLink(app, FIRST_CODE);

    await pressButton(app, 'Join plan');

    expect(screen.getByRole('alert')).toHaveTextContent(/your own invite code/);
  });

  test('cannot replace a shared plan', async () => {
    const app = await renderApp();

    await openInviteLink(app, FIRST_CODE);

    expect(screen.getByRole('heading', { name: 'You already share a plan' })).toBeVisible();
  });
});
