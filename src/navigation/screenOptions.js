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
  return findRoute(name)?.presentation ?? 'card';
}

function isAboveSheet(route, { routes }) {
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  return routes.some((otherRoute, index) => index < routeIndex && getPresentation(otherRoute) === 'sheet');
}

function getPresentationOptions(navigation, route) {
  const presentation = getPresentation(route);
  if (Platform.OS === 'ios' && presentation !== 'sheet' && isAboveSheet(route, navigation.getState())) {
    return ABOVE_SHEET_OPTIONS;
  }
  return OPTIONS_BY_PRESENTATION[presentation];
}

/** The `screenOptions` of the root stack. */
export function getScreenOptions({ navigation, route, isMotionReduced }) {
  const options = { ...SHARED_OPTIONS, ...getPresentationOptions(navigation, route) };
  // iOS applies its motion settings only to its own transitions, and this is not one of them.
  const needsFade = isMotionReduced && options.animation === 'slide_from_bottom';
  return needsFade ? { ...options, animation: 'fade' } : options;
}
