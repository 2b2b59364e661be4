import { fireEvent, screen } from '@testing-library/react-native';

import { renderPayday } from '../../../../../test/support/renderPlanner';
import { enterText, pressButton } from '../../../../../test/support/screenActions';
import { buildFieldChanges } from '../../../../domain/recordChanges';

test('raises a protected line', async () => {
  const app = await renderPayday();

  await pressButton(app, /Visa card/);
  await enterText(app, 'From this paycheck', '80');
  await pressButton(app, 'Done');

  expect(screen.getByText('Raised by $30')).toBeVisible();
});

test('refuses to lower a protected line', async () => {
  const app = await renderPayday();

  await pressButton(app, /Visa card/);
  await enterText(app, 'From this paycheck', '49.99');
  await pressButton(app, 'Done');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter $50 or more.');
});

async function closeSheet(app) {
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  await app.waitForIdle();
}

test.each([
  ['keeps a valid amount', '80', /\$80\.00/],
  ['discards an amount below the minimum', '49.99', /\$50\.00/],
])('closing a protected line’s sheet %s', async (_description, text, expectedAmount) => {
  const app = await renderPayday();

  await pressButton(app, /Visa card/);
  await enterText(app, 'From this paycheck', text);
  await closeSheet(app);

  expect(screen.queryByLabelText('From this paycheck')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Visa card/ })).toHaveTextContent(expectedAmount);
});

test('closing an unedited sheet does not restore an amount that the partner lowered', async () => {
  const app = await renderPayday();
  await pressButton(app, /Visa card/);
  await app.savePartnerChanges(buildFieldChanges('debts', 'visa', { minimum: 30_00 }));

  await closeSheet(app);

  expect(screen.getByRole('button', { name: /Visa card/ })).toHaveTextContent(/\$30\.00/);
});

test('opens the obligation of a protected line', async () => {
  const app = await renderPayday();

  await pressButton(app, /Visa card/);
  await pressButton(app, /Already paid, or not due/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Obligation',
    params: { targetId: 'visa', dueMonth: '2027-01' },
  });
});
