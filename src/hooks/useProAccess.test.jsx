import { NavigationContext } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/support/renderComponent';
import Button from '../components/Button';
import LapseBanner from '../components/pro/LapseBanner';
import { useProAccess } from './useProAccess';

const HOUSEHOLDS_BY_TIER = {
  free: { entitlement: 'free', entitlementExpiresAt: null },
  pro: { entitlement: 'pro', entitlementExpiresAt: 2000 },
  lapsed: { entitlement: 'free', entitlementExpiresAt: 500 },
};

function GatedControls({ onPropose }) {
  const { openProRoute, runProAction } = useProAccess();
  return (
    <>
      <LapseBanner feature="agreements" />
      <Button
        label="Open"
        onPress={() => openProRoute('agreements', 'AgreementDetail', { debtId: 'visa' })}
      />
      <Button label="Propose" onPress={() => runProAction('agreements', onPropose)} />
    </>
  );
}

function renderControls(tier) {
  const navigate = jest.fn();
  const onPropose = jest.fn();
  renderComponent(
    <NavigationContext value={{ navigate }}>
      <GatedControls onPropose={onPropose} />
    </NavigationContext>,
    { plan: { household: HOUSEHOLDS_BY_TIER[tier], currentTime: 1000 } },
  );
  return { navigate, onPropose };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('openProRoute', () => {
  test('shows the Paywall with the route to return to on the free tier', () => {
    const { navigate } = renderControls('free');

    pressButton('Open');

    expect(navigate).toHaveBeenCalledWith('Paywall', {
      feature: 'agreements',
      returnTo: { name: 'AgreementDetail', params: { debtId: 'visa' } },
    });
  });

  test.each(['pro', 'lapsed'])('opens a feature with saved data on tier %s', (tier) => {
    const { navigate } = renderControls(tier);

    pressButton('Open');

    expect(navigate).toHaveBeenCalledWith('AgreementDetail', { debtId: 'visa' });
  });
});

describe('runProAction', () => {
  test('runs the action on Pro', () => {
    const { onPropose } = renderControls('pro');

    pressButton('Propose');

    expect(onPropose).toHaveBeenCalledTimes(1);
  });

  test.each(['free', 'lapsed'])('shows the Paywall instead of the action on tier %s', (tier) => {
    const { navigate, onPropose } = renderControls(tier);

    pressButton('Propose');

    expect(navigate).toHaveBeenCalledWith('Paywall', { feature: 'agreements' });
    expect(onPropose).not.toHaveBeenCalled();
  });
});

describe('LapseBanner', () => {
  test('offers the Paywall after a lapse', () => {
    const { navigate } = renderControls('lapsed');

    pressButton('Renew Pro');

    expect(navigate).toHaveBeenCalledWith('Paywall', { feature: 'agreements' });
  });

  test.each(['free', 'pro'])('is absent on tier %s', (tier) => {
    renderControls(tier);

    expect(screen.queryByText('Zeroward Pro has ended')).toBeNull();
  });
});
