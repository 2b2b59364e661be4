import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/screenActions';
import { HOUSEHOLD_ID, HOUSEHOLD_KEY } from '../../../test/support/testHousehold';
import { encryptText } from '../../services/secretbox';

const ROUTE = { name: 'SyncStatus' };
const RENAME_PLAN = [{ collection: 'settings', recordId: 'plan', fields: { name: 'Year of zero' } }];

async function renderRefusedEdit(options) {
  const app = await renderApp(options);
  app.services.database.refuseNextCommit();
  await app.saveChanges(RENAME_PLAN);
  return app;
}

function receiveDebtPayload(app, payload) {
  const document = { collection: 'debts', recordId: 'visa', ownerId: 'sam', payload };
  return app.runAction(() => app.backend.server.writeDocuments(HOUSEHOLD_ID, [document]));
}

test('lists an edit that was made offline', async () => {
  const app = await renderApp({ route: ROUTE });
  await app.goOffline();

  await app.saveChanges(RENAME_PLAN);

  expect(screen.getByText('Plan details')).toBeOnTheScreen();
  expect(screen.getByText('Not synced')).toBeOnTheScreen();
});

test('links to a refused edit from any screen', async () => {
  const app = await renderRefusedEdit();

  await pressButton(app, 'Review');

  expect(screen.getByText(/This change wasn’t allowed/)).toBeOnTheScreen();
});

test('does not cover a refused edit with the link to it', async () => {
  await renderRefusedEdit({ route: ROUTE });

  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

test('sends a refused edit on Retry', async () => {
  const app = await renderRefusedEdit({ route: ROUTE });

  await pressButton(app, 'Retry');

  expect(app.getRecords('settings')).toMatchObject([{ name: 'Year of zero', isPending: false }]);
});

test('reverts a refused edit on Discard', async () => {
  const app = await renderRefusedEdit({ route: ROUTE });

  await pressButton(app, 'Discard');
  await pressButton(app, 'Discard change');

  expect(app.getRecords('settings')).toMatchObject([{ name: 'Our fresh start' }]);
});

test('reports full storage', async () => {
  const app = await renderApp({ route: ROUTE });
  app.services.storage.setFull(true);

  await app.savePartnerChanges(RENAME_PLAN);

  expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
});

test('reports an undecryptable document', async () => {
  const app = await renderApp({ route: ROUTE });

  await receiveDebtPayload(app, 'corrupt');

  expect(screen.getByText('1 item couldn’t be opened')).toBeOnTheScreen();
});

test('reports a document in a newer format', async () => {
  const app = await renderApp({ route: ROUTE });

  await receiveDebtPayload(app, encryptText('{"formatVersion":2}', HOUSEHOLD_KEY, app.services.crypto));

  expect(screen.getByText('1 item needs a newer Zeroward')).toBeOnTheScreen();
});

test('offers a retry when the first launch has no connection', async () => {
  await renderApp({ stage: 'syncing' });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test.each(['syncing', 'locked'])('shows a pending sign-out on a full disk in stage %s', async (stage) => {
  const app = await renderApp({ stage });
  app.services.storage.setFull(true);
  jest.spyOn(app.services.auth, 'signOut').mockReturnValue(new Promise(() => {}));

  await pressButton(app, 'Sign out');

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeBusy();
});
