import { StackActions } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Handshake from 'lucide-react-native/icons/handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wallet from 'lucide-react-native/icons/wallet';

function getObligationRoute({ targetId, dueMonth }) {
  return { name: 'Obligation', params: { targetId, dueMonth } };
}

/** The icon, text keys and `getRoute(subject)` of each reminder kind. */
export const KIND_CONFIGS = {
  payday: {
    icon: Wallet,
    labelKey: 'reminders.kinds.payday.label',
    hintKey: 'reminders.kinds.payday.hint',
    notificationKey: 'reminders.kinds.payday.notification',
    getRoute: ({ earnerId, date }) => ({ name: 'PaycheckPlanner', params: { earnerId, date } }),
  },
  dueSoon: {
    icon: CalendarClock,
    labelKey: 'reminders.kinds.dueSoon.label',
    hintKey: 'reminders.kinds.dueSoon.hint',
    notificationKey: 'reminders.kinds.dueSoon.notification',
    getRoute: getObligationRoute,
  },
  pastDue: {
    icon: ClockAlert,
    labelKey: 'reminders.kinds.pastDue.label',
    hintKey: 'reminders.kinds.pastDue.hint',
    notificationKey: 'reminders.kinds.pastDue.notification',
    getRoute: getObligationRoute,
  },
  staleBalance: {
    icon: RefreshCw,
    labelKey: 'reminders.kinds.staleBalance.label',
    hintKey: 'reminders.kinds.staleBalance.hint',
    notificationKey: 'reminders.kinds.staleBalance.notification',
    getRoute: (debt) => ({ name: 'UpdateBalance', params: { debtId: debt.id } }),
  },
  agreementReview: {
    icon: Handshake,
    labelKey: 'reminders.kinds.agreementReview.label',
    hintKey: 'reminders.kinds.agreementReview.hint',
    notificationKey: 'reminders.kinds.agreementReview.notification',
    getRoute: ({ debt }) => ({ name: 'AgreementDetail', params: { debtId: debt.id } }),
  },
  nextMove: {
    icon: ListChecks,
    labelKey: 'reminders.kinds.nextMove.label',
    hintKey: 'reminders.kinds.nextMove.hint',
    notificationKey: 'reminders.kinds.nextMove.notification',
    getRoute: (nextMove) => ({ name: 'NextMoveEditor', params: { nextMoveId: nextMove.id } }),
  },
};

/** Opens the screen on which the user can resolve the reminder. */
export function openReminder(navigation, { kind, subject }) {
  const { name, params } = KIND_CONFIGS[kind].getRoute(subject);
  // A push leaves an open instance of that screen, and its unsaved input, unchanged.
  navigation.dispatch(StackActions.push(name, params));
}
