import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderForecast, SMALL_LOAN, VISA_CARD } from '../../../../test/support/renderForecast';
import { enterText, pressButton } from '../../../../test/support/screenActions';

function swipeUp(label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

async function dragSliderToMiddle(app) {
  const dragEvents = [20, 80, 150].map((x) => ({ state: State.ACTIVE, x }));
  fireEvent(screen.getByLabelText('Extra payment'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireGestureHandler(getByGestureTestId('slider-drag'), dragEvents);
  // The worklets mock calls back through microtasks, which the fake timers hold.
  await app.runAction(jest.runAllTicks);
}

describe('What-If', () => {
  test('compares the strategies for a typed extra', async () => {
    const app = await renderForecast();

    await enterText(app, 'Extra each month', '100');

    expect(screen.getByRole('radio', { name: /Avalanche/ })).toHaveTextContent(/\$725 interest.*Visa card/);
    expect(screen.getByRole('radio', { name: /Snowball/ })).toHaveTextContent(/\$796 interest.*Small loan/);
    expect(screen.getByText('38 months sooner than minimums only')).toBeOnTheScreen();
  });

  test('explains an invalid extra and keeps the last valid one', async () => {
    const app = await renderForecast();

    await enterText(app, 'Extra each month', '100');
    await enterText(app, 'Extra each month', '-100');

    expect(screen.getByRole('alert')).toHaveTextContent(/negative/);
    expect(screen.getByLabelText('Extra payment')).toHaveAccessibilityValue({ text: '$100' });
  });

  test('lets a screen reader adjust the slider', async () => {
    await renderForecast();

    swipeUp('Extra payment');

    expect(screen.getByLabelText('Extra each month')).toHaveDisplayValue('25');
  });

  test('lets a screen reader step through the chart', async () => {
    await renderForecast({ debts: [VISA_CARD] });

    swipeUp(/^Chart of your total debt/);

    expect(screen.getByLabelText(/^Chart of your total debt/)).toHaveAccessibilityValue({
      text: /^February 2027\. This plan, \$2,972\.50/,
    });
  });

  test('finds the extra for a target month', async () => {
    const app = await renderForecast({ debts: [{ balance: 1000_00, minimum: 50_00 }] });

    await pressButton(app, /Debt-free by/);
    fireEvent.press(screen.getByLabelText('June 2027'));

    expect(screen.getByText('Takes $150 extra a month')).toBeOnTheScreen();
  });

  test('asks before discarding a lump sum', async () => {
    const app = await renderForecast();
    await pressButton(app, /Add a lump sum/);
    await enterText(app, 'Amount', '1,200');
    await pressButton(app, 'Add to forecast');

    await app.goBack();

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('lists the payments of the first month in the schedule', async () => {
    const app = await renderForecast();
    await enterText(app, 'Extra each month', '100');

    await pressButton(app, 'Month by month');

    expect(screen.getByRole('button', { name: /February/ })).toHaveTextContent(/Visa card.*\$190\.00/);
  });
});

describe('the chosen plan', () => {
  test('stores the choices on screen', async () => {
    const app = await renderForecast();
    fireEvent.press(screen.getByRole('radio', { name: /Snowball/ }));
    await enterText(app, 'Extra each month', '100');

    await pressButton(app, 'Use this plan');

    expect(app.getRecords('settings')[0].payoffPlan).toMatchObject({
      strategy: 'snowball',
      extraMonthly: 100_00,
    });
  });

  test('stores the extra at which the slider was released', async () => {
    const app = await renderForecast();
    await dragSliderToMiddle(app);

    await pressButton(app, 'Use this plan');

    expect(app.getRecords('settings')[0].payoffPlan.extraMonthly).toBe(250_00);
  });

  test('returns after stopping it is undone', async () => {
    const app = await renderForecast();
    await pressButton(app, 'Use this plan');
    await pressButton(app, 'Stop using it');
    expect(screen.queryByText('You’re using this plan')).not.toBeOnTheScreen();

    await pressButton(app, 'Undo');

    expect(screen.getByText('You’re using this plan')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test.each([
    ['no debts', { debts: [] }, 'Find your debt-free date'],
    ['only paid-off debts', { debts: [{ balance: 0 }] }, 'Nothing left to forecast'],
    ['one debt', { debts: [VISA_CARD] }, /^With one debt/],
    [
      'identical strategies',
      { debts: [VISA_CARD, { ...SMALL_LOAN, aprMilliPercent: 29_000 }] },
      /come out the same/,
    ],
    ['the free tier', { isPro: false }, 'See Zeroward Pro'],
  ])('explains %s', async (_, options, expectedText) => {
    await renderForecast(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Does not pay off at this amount', 100_00],
    ['More than 50 years', 100_01],
  ])('offers an extra that works for "%s"', async (outcomeText, minimum) => {
    const app = await renderForecast({ debts: [{ balance: 10_000_00, aprMilliPercent: 12_000, minimum }] });
    expect(screen.getAllByText(outcomeText)[0]).toBeOnTheScreen();

    await pressButton(app, 'Try $44');

    expect(screen.getByText('January 2037')).toBeOnTheScreen();
  });

  test('is read-only after a lapse', async () => {
    await renderForecast({ hasLapsed: true });

    expect(screen.getByText('Estimated debt-free date')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Extra payment')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Use this plan')).not.toBeOnTheScreen();
  });

  test('shows no figure while amounts are hidden', async () => {
    await renderForecast({ preferences: { areAmountsHidden: true } });

    expect(screen.queryByText(/\$\d/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
