import { render, screen } from '@testing-library/react-native';
import { Platform, Pressable, Text } from 'react-native';

import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { listAccessibilityViolations, listTexts } from '../../test/support/accessibilityAudit';
import { renderApp } from '../../test/support/renderApp';
import { renderPlan } from '../../test/support/renderPlan';
import { enterText } from '../../test/support/screenActions';
import { ALEX, SAM } from '../../test/support/testHousehold';
import { buildStarterBucketChanges } from '../domain/buckets/bucketChanges';
import { SETTINGS_RECORD_ID } from '../domain/collections';
import { addDays } from '../domain/dates';
import { i18n } from '../i18n';
import { selectLatestPaycheck } from '../store/selectors/paychecks';
import { listStackRoutes } from './routes';
import { getScreenOptions } from './screenOptions';

describe('screen options', () => {
  test('on iOS, a screen opened above a sheet covers the whole window', async () => {
    const app = await renderApp({ route: { name: 'NextMoveEditor' } });

    await app.navigate('Terms');

    const expectedPresentation = Platform.OS === 'ios' ? 'transparentModal' : undefined;
    expect(app.navigationRef.getCurrentOptions().presentation).toBe(expectedPresentation);
  });

  test('a form with unsaved input disables the swipe back', async () => {
    const app = await renderApp({ route: { name: 'DebtEditor' } });

    await enterText(app, 'Name', 'Visa');

    expect(app.navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
  });

  test('a flow fades in when motion is reduced', () => {
    const route = { name: 'DebtEditor' };
    const navigation = { getState: () => ({ routes: [route] }) };

    const options = getScreenOptions({ navigation, route, isMotionReduced: true });

    expect(options.animation).toBe('fade');
  });
});

describe('accessibility audit', () => {
  const TODAY = '2027-01-19';
  const TAB_NAMES = ['Home', 'Debts', 'Buckets', 'Together'];
  // The plan is in euros, unlike store prices and the demo couple's notes. "€0" occurs in fixed instructions.
  const AMOUNT_PATTERN = /€([1-9]|0\.\d)/;

  function addDemoPlan(builder) {
    const bucketNames = i18n.t('household.setup.starterBuckets', { returnObjects: true });
    builder.applyChanges([
      { collection: 'settings', recordId: SETTINGS_RECORD_ID, fields: { currency: 'EUR' } },
      ...buildStarterBucketChanges(bucketNames, builder.changeOptions),
    ]);
    DEMO_PLAN.buildPlan(builder, { alex: ALEX, sam: SAM, today: TODAY });
  }

  /** Returns every route of an open plan. Each screen reads only its own of the shared `params`. */
  function listRoutes(state) {
    const params = {
      debtId: 'visa',
      bucketId: 'weekend-away',
      targetId: 'store-card',
      dueMonth: '2027-01',
      questionId: 'enoughSavings',
      text: 'Three months of rent',
      choices: { strategy: 'avalanche', extraMonthly: 500_00, lumpSums: [] },
      paycheckId: selectLatestPaycheck(state).id,
      paymentId: state.records.confirmations.findLast(({ kind }) => kind === 'payment').id,
      meetingId: state.records.meetings.at(-1).id,
    };
    return [
      ...TAB_NAMES.map((name) => ({ name: 'Tabs', params: { screen: name } })),
      ...listStackRoutes('ready').map(({ name }) => ({ name, params })),
    ];
  }

  test('reports a pressable without a role', () => {
    render(
      <Pressable onPress={() => {}}>
        <Text>Save</Text>
      </Pressable>,
    );

    expect(listAccessibilityViolations(screen.toJSON())).toEqual(['"Save" has no role']);
  });

  test('finds no violation and no hidden amount on any route', async () => {
    const app = await renderPlan(addDemoPlan, {
      startDate: addDays(TODAY, -DEMO_PLAN.historyDayCount),
      isPro: true,
      preferences: { areAmountsHidden: true },
    });
    const violations = [];

    for (const route of listRoutes(app.planStore.getState())) {
      await app.runAction(() => app.navigationRef.resetRoot({ routes: [route] }));
      const rootElement = screen.toJSON();
      const amountTexts = listTexts(rootElement).filter((text) => AMOUNT_PATTERN.test(text));
      for (const violation of [...amountTexts, ...listAccessibilityViolations(rootElement)]) {
        violations.push(`${app.getCurrentRoute().name}: ${violation}`);
      }
    }

    expect(violations).toEqual([]);
  });
});
