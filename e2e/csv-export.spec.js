import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

import { test } from './support/fixtures';
import { openRoute } from './support/phone';

test('the CSV export parses back to the plan', async ({ openPlan }) => {
  const { page } = await openPlan({
    isPro: true,
    today: '2027-01-15',
    buildPlan(builder, { sam }) {
      const terms = { balance: 2000_00, aprMilliPercent: 19_990, minimum: 60_00, dueDay: 18 };
      builder.addDebt({ id: 'store-card', name: 'Store card', borrowerId: sam.id, ...terms });
      const restTargetId = builder.addBucket({ name: '家賃, "joint"' });
      builder.recordPaycheck({ amount: 1000_50, restTargetId });
      builder.confirmPayment({ targetId: 'store-card', dueMonth: '2027-01' }, { note: '=2+3' });
    },
  });

  await openRoute(page, 'Settings');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export everything' }).click(),
  ]);

  const text = await readFile(await download.path(), 'utf8');
  const { data: rows } = Papa.parse(text, { header: true, dynamicTyping: true });
  expect(rows).toContainEqual(expect.objectContaining({ Record: 'Bucket', Name: '家賃, "joint"' }));
  expect(rows.filter((row) => row.Record !== 'Bucket')).toMatchObject([
    { Record: 'Debt', Name: 'Store card', Member: 'Sam', Balance: 1940, 'APR (%)': 19.99 },
    { Record: 'Paycheck', Date: '2027-01-15', Member: 'Alex', Amount: 1000.5 },
    { Record: 'Assignment', Name: 'Store card', Amount: 60, Paid: 60 },
    { Record: 'Assignment', Name: '家賃, "joint"', Amount: 940.5, Paid: 0 },
    { Record: 'Payment', Name: 'Store card', Amount: 60, Note: "'=2+3" },
    { Record: 'Lender balance', Name: 'Store card', Date: '2027-01-15', Balance: 2000 },
  ]);
});
