import { accountRoutes } from '../features/account/routes';
import { agreementsRoutes } from '../features/agreements/routes';
import { authRoutes } from '../features/auth/routes';
import { bucketsRoutes } from '../features/buckets/routes';
import { csvExportRoutes } from '../features/csvExport/routes';
import { debtsRoutes } from '../features/debts/routes';
import { forecastRoutes } from '../features/forecast/routes';
import { homeRoutes } from '../features/home/routes';
import { householdRoutes } from '../features/household/routes';
import { meetingsRoutes } from '../features/meetings/routes';
import { paychecksRoutes } from '../features/paychecks/routes';
import { paymentsRoutes } from '../features/payments/routes';
import { progressRoutes } from '../features/progress/routes';
import { questionsRoutes } from '../features/questions/routes';
import { remindersRoutes } from '../features/reminders/routes';
import { settingsRoutes } from '../features/settings/routes';
import { subscriptionRoutes } from '../features/subscription/routes';
import { syncStatusRoutes } from '../features/syncStatus/routes';
import { togetherRoutes } from '../features/together/routes';
import AddMenuScreen from './AddMenuScreen';

/**
 * A route is `{ name, component, presentation, stages, tab, selectBadgeCount }`.
 * `presentation` is 'card' (the default), 'flow' or 'sheet'.
 * `stages` lists the session stages in which the route exists and defaults to ['ready'].
 * `tab` is true for the screens of the tab bar, which may add the plan selector `selectBadgeCount`.
 */
const routes = [
  { name: 'AddMenu', component: AddMenuScreen, presentation: 'sheet' },
  ...accountRoutes,
  ...agreementsRoutes,
  ...authRoutes,
  ...bucketsRoutes,
  ...csvExportRoutes,
  ...debtsRoutes,
  ...forecastRoutes,
  ...homeRoutes,
  ...householdRoutes,
  ...meetingsRoutes,
  ...paychecksRoutes,
  ...paymentsRoutes,
  ...progressRoutes,
  ...questionsRoutes,
  ...remindersRoutes,
  ...settingsRoutes,
  ...subscriptionRoutes,
  ...syncStatusRoutes,
  ...togetherRoutes,
];

export function listStackRoutes(stage) {
  return routes.filter(({ stages = ['ready'], tab }) => !tab && stages.includes(stage));
}

export function findRoute(name) {
  return routes.find((route) => route.name === name);
}
