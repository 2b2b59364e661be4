import { render, screen } from '@testing-library/react-native';
import { Platform, Pressable, Text } from 'react-native';

import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { listAccessibilityViolations, listTexts } from '../../test/support/accessibilityAudit';
import { listRoutes } from '../../test/support/listRoutes';
import { renderApp } from '../../test/support/renderApp';
import { renderPlan } from '../../test/support/renderPlan';
import { enterText } from '../../test/support/screenActions';
import { ALEX, SAM } from '../../test/support/testHousehold';
import { buildStarterBucketChanges } from '../domain/buckets/bucketChanges';
import { SETTINGS_RECORD_ID } from '../domain/collections';
import { addDays } from '../domain/dates';
import { i18n } from '../i18n';
import { findRoute } from './routes';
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

    for (const { name, params } of listRoutes(app.navigationRef.getRootState(), app.planStore.getState())) {
      const route = findRoute(name).tab ? { name: 'Tabs', params: { screen: name } } : { name, params };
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
