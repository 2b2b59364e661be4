import { expect } from '@playwright/test';

import { addQuestion } from '../dev/seed/together';
import { test } from './support/fixtures';
import { VISA_CARD } from './support/forecast';
import { openRoute } from './support/phone';

const ALEX_ANSWER = 'Straight to the Visa.';
const SAM_ANSWER = 'Most to the Visa, and a little for us.';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function expectBothAnswers(page) {
  await expect(page.getByText(/^Revealed together/)).toBeVisible();
  await expect(page.getByText(ALEX_ANSWER)).toBeVisible();
  await expect(page.getByText(SAM_ANSWER)).toBeVisible();
}

test('acceptance check 9: an answer stays hidden until both have answered', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({ isPro: true });
  await openRoute(alexPage, 'Questions');
  await pressButton(alexPage, 'Ask a question');
  await pressButton(alexPage, 'Ask this question');
  await alexPage.getByRole('textbox', { name: 'Your answer' }).fill(ALEX_ANSWER);
  await pressButton(alexPage, 'Save my answer');

  await openRoute(samPage, 'Questions');
  await pressButton(samPage, /Alex has answered/);
  await expect(samPage.getByText('Hidden until you answer')).toBeVisible();
  await expect(samPage.getByText(ALEX_ANSWER)).toHaveCount(0);

  await samPage.getByRole('textbox', { name: 'Your answer' }).fill(SAM_ANSWER);
  await pressButton(samPage, 'Answer and reveal');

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
  await Promise.all([alexPage, samPage].map((page) => pressButton(page, /Save my answer|Answer and reveal/)));

  await expectBothAnswers(alexPage);
  await expectBothAnswers(samPage);
});

test('an agreement accepted across two phones gives both the same shares', async ({ openCouple }) => {
  function buildPlan(builder) {
    builder.addDebt({ ...VISA_CARD, id: 'visa', type: 'card', dueDay: 15, borrowerId: null });
    builder.confirmPayment({ targetType: 'debt', targetId: 'visa' }, { amount: 100_01 });
  }
  const { alexPage, samPage } = await openCouple({ isPro: true, today: '2027-01-19', buildPlan });
  await openRoute(alexPage, 'Agreements');
  await pressButton(alexPage, /Propose a split/);
  await pressButton(alexPage, 'Send proposal');

  await openRoute(samPage, 'Agreements');
  await pressButton(samPage, /Alex’s proposal is waiting for you/);
  await pressButton(samPage, 'Accept');

  await expect(alexPage.getByRole('heading', { name: '1 of 1 debt agreed' })).toBeVisible();
  for (const page of [alexPage, samPage]) {
    await openRoute(page, 'PartnerBalance');
    await expect(
      page.getByRole('group', { name: 'Agreed share: Alex $50.01, Sam $50', exact: true }),
    ).toBeVisible();
  }
});
