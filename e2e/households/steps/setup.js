// Amounts and rates are the text that a user types.
import { getRadio } from '../../support/locators';
import { chooseDayOfMonth, chooseOption, fillField, pressButton, pressRow } from './controls';

/** Adds a debt from any tab. `owner` is the label of an option; the default is the user. */
export async function addDebt(phone, { name, type = 'card', balance, apr, minimum, dueDay, owner }) {
  await pressButton(phone, 'navigation.addMenu.title');
  await pressRow(phone, 'navigation.addMenu.debt');
  await fillField(phone, 'debts.editor.name', name);
  await chooseOption(phone, `debts.types.${type}`);
  await fillField(phone, 'debts.editor.balance', balance);
  await fillField(phone, 'debts.editor.apr', apr);
  await fillField(phone, 'debts.editor.minimum', minimum);
  await chooseDayOfMonth(phone, 'debts.editor.dueDay', dueDay);
  if (owner) await getRadio(phone.page, owner).click();
  await pressButton(phone, 'debts.editor.save');
}

/** Adds an Essential bill from the first-run Home. */
export async function addBill(phone, { name, amount, dueDay }) {
  await pressRow(phone, 'home.checklist.bills.title');
  await fillField(phone, 'buckets.editor.name', name);
  await fillField(phone, 'buckets.editor.amount', amount);
  await chooseDayOfMonth(phone, 'buckets.editor.dueDay', dueDay);
  await pressButton(phone, 'buckets.editor.save');
}

/** Opens the user's pay schedule from the first-run Home, and chooses `frequency`. */
export async function startPaySchedule(phone, frequency) {
  await pressRow(phone, 'home.schedule.add');
  await chooseOption(phone, `paychecks.schedule.frequencies.${frequency}`);
}

export async function savePaySchedule(phone, expectedAmount) {
  await fillField(phone, 'paychecks.schedule.expectedAmount', expectedAmount);
  await pressButton(phone, 'paychecks.schedule.save');
}
