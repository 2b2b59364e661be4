import { Platform } from 'react-native';

import { motion } from '../constants/theme';
import { findRoute } from './routes';

const SHARED_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with sliders and charts.
  fullScreenGestureEnabled: false,
};

const OPTIONS_BY_PRESENTATION = {
  card: {},
  flow: { animation: 'slide_from_bottom', animationDuration: motion.durationMs.transition },
  // SheetScreen animates its own panel and scrim.
  sheet: {
    presentation: 'transparentModal',
    animation: 'none',
    contentStyle: { backgroundColor: 'transparent' },
  },
};

// iOS would present a screen above a sheet as a page sheet, to which the window's insets do not apply.
const ABOVE_SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'slide_from_bottom' };

function getPresentation({ name }) {
  if (name === 'AddMenu') return 'sheet';
  return findRoute(name)?.presentation ?? 'card';
}

function isAboveSheet(route, { routes }) {
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  return routes.some((otherRoute, index) => index < routeIndex && getPresentation(otherRoute) === 'sheet');
}

/** The `screenOptions` of the root stack. */
export function getScreenOptions({ navigation, route }) {
  const presentation = getPresentation(route);
  if (Platform.OS === 'ios' && presentation !== 'sheet' && isAboveSheet(route, navigation.getState())) {
    return { ...SHARED_OPTIONS, ...ABOVE_SHEET_OPTIONS };
  }
  return { ...SHARED_OPTIONS, ...OPTIONS_BY_PRESENTATION[presentation] };
}
