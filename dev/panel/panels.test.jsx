import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/support/renderComponent';
import { ALEX, createTestBackend, HOUSEHOLD_ID, seedHousehold } from '../../test/support/testHousehold';
import { createTestServices } from '../../test/support/testServices';
import { createFakePush } from '../fakePush';
import BillingPanel from './BillingPanel';
import PushPanel from './PushPanel';

function renderBillingPanel(householdOptions) {
  const backend = createTestBackend();
  seedHousehold(backend, householdOptions);
  const services = createTestServices(backend, ALEX);
  renderComponent(<BillingPanel services={services} />);
  return { server: backend.server, billing: services.billing };
}

function renderPushPanel(pushState) {
  const push = createFakePush(pushState);
  renderComponent(<PushPanel push={push} onReminderPress={jest.fn()} />);
  return push;
}

test.each([
  ['Grant Pro', 'pro', { isPro: false }],
  ['Lapse Pro', 'free', { isPro: true }],
])('%s sets the entitlement to %s', async (name, expectedEntitlement, householdOptions) => {
  const { server } = renderBillingPanel(householdOptions);

  await act(async () => fireEvent.press(screen.getByRole('button', { name })));

  expect(server.getHousehold(HOUSEHOLD_ID).entitlement).toBe(expectedEntitlement);
});

test('sets the outcome of the next purchase', async () => {
  const { billing } = renderBillingPanel();

  fireEvent.press(screen.getByRole('radio', { name: 'Fails' }));

  await expect(billing.purchase('annual')).rejects.toMatchObject({ code: 'purchaseFailed' });
});

test('denies the notification permission', async () => {
  const push = renderPushPanel();

  fireEvent.press(screen.getByRole('radio', { name: 'Denied' }));

  expect(await push.getPermission()).toBe('denied');
});

test('makes notifications unreachable', async () => {
  const push = renderPushPanel();

  fireEvent.press(screen.getByRole('switch', { name: 'Notifications reachable' }));

  await expect(push.getPermission()).rejects.toMatchObject({ code: 'unreachable' });
});

test('delivers the press of a scheduled reminder to the app', () => {
  const reminder = {
    id: 'payday',
    title: 'Payday',
    body: 'Plan it',
    triggerTime: 0,
    data: { kind: 'payday' },
  };
  const onPress = jest.fn();
  renderPushPanel({ scheduledReminders: [reminder] }).subscribeToPresses(onPress);

  fireEvent.press(screen.getByRole('button', { name: /Payday/ }));

  expect(onPress).toHaveBeenCalledWith({ kind: 'payday' });
});
