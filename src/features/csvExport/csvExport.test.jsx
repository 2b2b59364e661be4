import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/screenActions';
import { ServiceError } from '../../services/ServiceError';

const ROUTE = { name: 'CsvExport' };

test('shares one table from its row', async () => {
  const fields = { name: 'Fuel', kind: 'spending', icon: 'spending' };
  const changes = [{ collection: 'buckets', recordId: 'fuel', fields }];
  const app = await renderApp({ isPro: true, route: ROUTE, changes });

  await pressButton(app, /^Buckets/);
  // The export yields through a timer after each batch.
  await app.runAction(() => jest.advanceTimersByTimeAsync(1));

  expect(app.services.files.sharedFiles).toEqual([
    {
      fileName: 'zeroward-buckets-2027-01-19.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('Fuel'),
    },
  ]);
});

test('is locked after a lapse', async () => {
  await renderApp({ hasLapsed: true, route: ROUTE });

  expect(screen.getByRole('heading', { name: 'CSV export is part of Pro' })).toBeOnTheScreen();
});

test.each(['LeaveHousehold', 'DeleteAccount'])('is free when opened from %s', async (routeName) => {
  const app = await renderApp({ route: { name: routeName } });

  await pressButton(app, /^Export the plan as CSV/);
  await pressButton(app, 'Export everything');

  expect(app.services.files.sharedFiles).toMatchObject([{ fileName: 'zeroward-plan-2027-01-19.csv' }]);
});

test('explains a failure of the share sheet', async () => {
  const app = await renderApp({ isPro: true, route: ROUTE });
  jest.spyOn(app.services.files, 'shareFile').mockRejectedValue(new ServiceError('shareFailed'));

  await pressButton(app, 'Export everything');

  expect(screen.getByText(/Sharing didn’t work/)).toBeOnTheScreen();
});
