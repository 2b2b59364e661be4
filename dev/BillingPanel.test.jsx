import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../test/support/renderComponent';
import { ALEX, createTestBackend, HOUSEHOLD_ID, seedHousehold } from '../test/support/testHousehold';
import { createTestServices } from '../test/support/testServices';
import BillingPanel from './BillingPanel';

function renderPanel(householdOptions) {
  const backend = createTestBackend();
  seedHousehold(backend, householdOptions);
  const services = createTestServices(backend, ALEX);
  renderComponent(<BillingPanel services={services} />);
  return { server: backend.server, billing: services.billing };
}

test.each([
  ['Grant Pro', 'pro', { isPro: false }],
  ['Lapse Pro', 'free', { isPro: true }],
])('%s sets the entitlement to %s', async (name, expectedEntitlement, householdOptions) => {
  const { server } = renderPanel(householdOptions);

  await act(async () => fireEvent.press(screen.getByRole('button', { name })));

  expect(server.getHousehold(HOUSEHOLD_ID).entitlement).toBe(expectedEntitlement);
});

test('sets the outcome of the next purchase', async () => {
  const { billing } = renderPanel();

  fireEvent.press(screen.getByRole('radio', { name: 'Fails' }));

  await expect(billing.purchase('annual')).rejects.toMatchObject({ code: 'purchaseFailed' });
});
