import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/screenActions';

const ROUTE = { name: 'SyncStatus' };
const RENAME_PLAN = [{ collection: 'settings', recordId: 'plan', fields: { name: 'Year of zero' } }];

async function renderRefusedEdit(options) {
  const app = await renderApp(options);
  app.services.database.refuseNextCommit();
  await app.saveChanges(RENAME_PLAN);
  return app;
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

test('offers a retry when the first launch has no connection', async () => {
  await renderApp({ stage: 'syncing' });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
