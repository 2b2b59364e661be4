import { test } from '../../support/fixtures';
import { goBack, setDate } from '../steps/controls';
import { expectDebts, expectNoOpenCommitments } from '../steps/figures';
import { confirmAsPlanned } from '../steps/payments';
import { assignExtraToDebt, expectEssentials, openPayday, savePlanWithRest } from '../steps/planner';

export async function simulateSeptember(camille, noe) {
  const phones = [camille, noe];

  await test.step('September 1: Camille’s salary covers the rent and pays extra to the card', async () => {
    await setDate(phones, '2025-09-01');
    await openPayday(camille, 'Camille');
    await expectEssentials(camille, { Loyer: '950,00 €', Carte: '90,00 €' });
    await assignExtraToDebt(camille, 'Carte', '150');
    await savePlanWithRest(camille, 'Courses', '1 010,00 €');
    await confirmAsPlanned(camille, 4, '2 200 €');
    await goBack(camille);
  });

  await test.step('September 15: Noé’s salary covers the rest of the month', async () => {
    await setDate(phones, '2025-09-15');
    await openPayday(noe, 'Noé');
    await expectEssentials(noe, { Électricité: '84,90 €', 'Prêt auto': '212,40 €' });
    await savePlanWithRest(noe, 'Dépenses courantes', '1 302,70 €');
    await confirmAsPlanned(noe, 3, '1 600 €');
    await goBack(noe);
  });

  await test.step('Both phones show the figures for September', async () => {
    await setDate(phones, '2025-09-30');
    const balances = { Carte: '2 760,50 €', 'Prêt auto': '6 787,60 €' };
    await expectDebts(phones, { total: '9 548,10 €', paidOff: '452,40 €', balances });
    await expectNoOpenCommitments(phones);
  });
}
