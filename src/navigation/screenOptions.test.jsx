import { Platform } from 'react-native';

import { renderApp } from '../../test/support/renderApp';
import { enterText } from '../../test/support/screenActions';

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
