import account from './account.json';
import agreements from './agreements.json';
import appLock from './appLock.json';
import auth from './auth.json';
import buckets from './buckets.json';
import common from './common.json';
import csvExport from './csvExport.json';
import debts from './debts.json';
import forecast from './forecast.json';
import forms from './forms.json';
import home from './home.json';
import household from './household.json';
import ledger from './ledger.json';
import legal from './legal.json';
import meetings from './meetings.json';
import navigation from './navigation.json';
import paychecks from './paychecks.json';
import payments from './payments.json';
import progress from './progress.json';
import questions from './questions.json';
import reminders from './reminders.json';
import settings from './settings.json';
import subscription from './subscription.json';
import sync from './sync.json';
import targets from './targets.json';
import together from './together.json';

export default {
  account,
  agreements,
  appLock,
  auth,
  buckets,
  common,
  csvExport,
  debts,
  forecast,
  forms,
  home,
  household,
  ledger,
  legal,
  meetings,
  navigation,
  paychecks,
  payments,
  progress,
  questions,
  reminders,
  settings,
  subscription,
  sync,
  targets,
  together,
};
