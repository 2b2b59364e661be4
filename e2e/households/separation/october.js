import { test } from '../../support/fixtures';
import { getRow, goBack, pressButton, setDate } from '../steps/controls';
import { expectDebts, expectOpenTotal } from '../steps/figures';
import { confirmAsPlanned, confirmPayment } from '../steps/payments';
import { openPayday, savePlan, savePlanWithRest } from '../steps/planner';

export async function simulateOctober(camille, noe) {
  const phones = [camille, noe];

  await test.step('October 1: Camille repeats September’s plan', async () => {
    await setDate(phones, '2025-10-01');
    await openPayday(camille, 'Camille');
    await pressButton(camille, 'paychecks.lines.sameAsLastTime');
    await savePlan(camille);
    await confirmAsPlanned(camille, 4, '2 200 €');
    await goBack(camille);
  });

  await test.step('October 15: Noé plans his salary and leaves two payments open', async () => {
    await setDate(phones, '2025-10-15');
    await openPayday(noe, 'Noé');
    await savePlanWithRest(noe, 'Dépenses courantes', '1 302,70 €');
    await confirmAsPlanned(noe, 1, '1 302,70 €', ['Électricité', 'Prêt auto']);
    await goBack(noe);
    await expectOpenTotal(phones, '297,30 €');
  });

  await test.step('October 20: Camille confirms the electricity', async () => {
    await setDate(phones, '2025-10-20');
    await getRow(camille, 'Électricité').click();
    await confirmPayment(camille, '84,90 €');
  });

  await test.step('Both phones show the figures for October', async () => {
    await setDate(phones, '2025-10-31');
    const balances = { Carte: '2 520,50 €', 'Prêt auto': '6 787,60 €' };
    await expectDebts(phones, { total: '9 308,10 €', paidOff: '692,40 €', balances });
    await expectOpenTotal(phones, '212,40 €');
  });
}
