import { expect } from '@playwright/test';

import { addQuestion } from '../dev/seed/together';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { openRoute, restartApp, setClock } from './support/phone';

const ALEX_ANSWER = 'Straight to the Visa.';
const SAM_ANSWER = 'Most to the Visa, and a little for us.';

async function expectBothAnswers(page) {
  await expect(page.getByText(/^Revealed together/)).toBeVisible();
  await expect(page.getByText(ALEX_ANSWER)).toBeVisible();
  await expect(page.getByText(SAM_ANSWER)).toBeVisible();
}

function addVisaCard(builder) {
  builder.addDebt({
    name: 'Visa card',
    balance: 3000_00,
    aprMilliPercent: 24_990,
    minimum: 50_00,
    dueDay: 15,
  });
}

function planVisaPayment(builder) {
  addVisaCard(builder);
  builder.recordPaycheck({ amount: 1000_00 });
}

const PAST_DUE_CASES = [
  { description: 'a planned payment', buildPlan: planVisaPayment, tabName: 'Home' },
  { description: 'a payment that no paycheck planned', buildPlan: addVisaCard, tabName: 'Together' },
];

for (const { description, buildPlan, tabName } of PAST_DUE_CASES) {
  test(`acceptance check 7: ${description} appears in step 2 after its due day`, async ({ openPlan }) => {
    const { page } = await openPlan({ today: '2027-01-10', buildPlan });

    await setClock(page, '2027-01-16T09:00');
    await page.getByRole('tab', { name: tabName }).click();
    await getButton(page, 'Start Meeting').click();
    await getButton(page, 'Next: payments').click();

    await expect(page.getByText('Step 2 of 5 · Unconfirmed debt payments')).toBeVisible();
    await expect(getButton(page, /^Visa card Was due Jan 15 \$50/)).toBeVisible();
  });
}

test('an interrupted meeting resumes from encrypted storage after a restart', async ({ openPlan }) => {
  const { page } = await openPlan({ today: '2027-01-10', buildPlan: planVisaPayment });
  await getButton(page, 'Start Meeting').click();
  await getButton(page, 'Next: payments').click();
  await expect(page.getByRole('button', { name: 'Next: agreements' })).toBeEnabled();

  await restartApp(page);
  await page.getByRole('tab', { name: 'Together' }).click();
  await getButton(page, 'Resume Meeting').click();

  await expect(page.getByText('Step 2 of 5 · Unconfirmed debt payments')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Visa card|stepIndex/);
});

test('acceptance check 9: an answer stays hidden until both have answered', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({ isPro: true });
  await openRoute(alexPage, 'Questions');
  await getButton(alexPage, 'Ask a question').click();
  await getButton(alexPage, 'Ask this question').click();
  await alexPage.getByRole('textbox', { name: 'Your answer' }).fill(ALEX_ANSWER);
  await getButton(alexPage, 'Save my answer').click();

  await openRoute(samPage, 'Questions');
  await getButton(samPage, /Alex has answered/).click();
  await expect(samPage.getByText('Hidden until you answer')).toBeVisible();
  await expect(samPage.getByText(ALEX_ANSWER)).toHaveCount(0);

  await samPage.getByRole('textbox', { name: 'Your answer' }).fill(SAM_ANSWER);
  await getButton(samPage, 'Answer and reveal').click();

  await expectBothAnswers(samPage);
  await expectBothAnswers(alexPage);
});

test('two simultaneous answers reveal on both phones', async ({ openCouple }) => {
  const buildPlan = (builder) => addQuestion(builder, { id: 'question' });
  const { alexPage, samPage } = await openCouple({ isPro: true, buildPlan });

  async function typeAnswer(page, text) {
    await openRoute(page, 'Question', { questionId: 'question' });
    await page.getByRole('textbox', { name: 'Your answer' }).fill(text);
  }
  await typeAnswer(alexPage, ALEX_ANSWER);
  await typeAnswer(samPage, SAM_ANSWER);

  // The button is renamed on whichever phone receives the other's answer first.
  await Promise.all(
    [alexPage, samPage].map((page) => getButton(page, /Save my answer|Answer and reveal/).click()),
  );

  await expectBothAnswers(alexPage);
  await expectBothAnswers(samPage);
});

test('an agreement accepted across two phones gives both the same shares', async ({ openCouple }) => {
  function buildPlan(builder) {
    builder.addDebt({ id: 'visa' });
    builder.confirmPayment({ targetType: 'debt', targetId: 'visa' }, { amount: 100_01 });
  }
  const { alexPage, samPage } = await openCouple({ isPro: true, today: '2027-01-19', buildPlan });
  await openRoute(alexPage, 'Agreements');
  await getButton(alexPage, /Propose a split/).click();
  await getButton(alexPage, 'Send proposal').click();

  await openRoute(samPage, 'Agreements');
  await getButton(samPage, /Alex’s proposal is waiting for you/).click();
  await getButton(samPage, 'Accept').click();

  await expect(alexPage.getByRole('heading', { name: '1 of 1 debt agreed' })).toBeVisible();
  for (const page of [alexPage, samPage]) {
    await openRoute(page, 'PartnerBalance');
    await expect(
      page.getByRole('group', { name: 'Agreed share: Alex $50.01, Sam $50', exact: true }),
    ).toBeVisible();
  }
});
