import Papa from 'papaparse';

import { createTestPlan } from '../../../test/support/testPlan';
import { buildWithdrawalChanges } from '../../domain/payments/paymentChanges';
import { i18n } from '../../i18n';
import { selectBucket } from '../../store/selectors/buckets';
import { selectExportSources } from '../../store/selectors/csvExport';
import { buildCsv } from './buildCsv';
import { TABLES } from './tables';

const VISA_IN_MARCH = { targetId: 'visa', dueMonth: '2027-03' };
const DEFAULT_OPTIONS = { currency: 'USD', decimalSeparator: '.', t: i18n.t, getMemberName: String };

let builder;

beforeEach(() => {
  builder = createTestPlan();
});

function exportText(options, onProgress) {
  return buildCsv(
    TABLES,
    { ...DEFAULT_OPTIONS, ...selectExportSources(builder.state), ...options },
    onProgress,
  );
}

async function exportRows(recordLabel, options) {
  const { data } = Papa.parse(await exportText(options), { header: true });
  return data.filter((row) => row.Record === recordLabel);
}

function addWithdrawal(amount) {
  const bucketId = builder.addBucket({ kind: 'savings' });
  const bucket = selectBucket(builder.state, bucketId);
  builder.applyChanges(buildWithdrawalChanges(bucket, { amount, date: '2027-03-01' }, builder.changeOptions));
}

test('starts with a byte order mark', async () => {
  expect(await exportText()).toMatch(/^\uFEFFRecord,/);
});

test.each(['Visa, joint', 'The "big" loan', '家賃'])('preserves the name %s', async (name) => {
  builder.addDebt({ name });

  expect(await exportRows('Debt')).toMatchObject([{ Name: name }]);
});

test.each(['=2+3', '=2+3\nsecond line', '\t=2+3', '\r=2+3', '+2+3', '-2+3', '-2\n+3', '@SUM(A1)'])(
  'escapes the formula %j',
  async (note) => {
    builder.addDebt({ id: 'visa' });
    // Bypasses the payment builder's trimming of `note`.
    const [payment] = builder.buildPayment(VISA_IN_MARCH);
    builder.applyChanges([{ ...payment, fields: { ...payment.fields, note } }]);

    expect(await exportRows('Payment')).toMatchObject([{ Note: `'${note}` }]);
  },
);

test.each([
  [{ decimalSeparator: '.' }, ',-1234.50,'],
  [{ decimalSeparator: ',' }, ';-1234,50;'],
  [{ currency: 'JPY' }, ',-123450,'],
])('with %j, writes a withdrawal as the bare number %s', async (options, expectedText) => {
  addWithdrawal(1234_50);

  expect(await exportText(options)).toContain(expectedText);
});

test('writes the APR with the decimal separator of the region', async () => {
  builder.addDebt({ aprMilliPercent: 6875 });

  expect(await exportRows('Debt', { decimalSeparator: ',' })).toMatchObject([{ 'APR (%)': '6,875' }]);
});

test('includes archived debts and buckets', async () => {
  builder.addDebt({ id: 'visa' });
  builder.applyChanges([
    { collection: 'debts', recordId: 'visa', fields: { archived: true } },
    { collection: 'buckets', recordId: 'groceries', fields: { archived: true } },
  ]);

  expect(await exportRows('Debt')).toMatchObject([{ Status: 'Archived' }]);
  expect(await exportRows('Bucket')).toMatchObject([{ Status: 'Archived' }]);
});

test('lists the planned and paid amounts of each assignment', async () => {
  builder.addDebt({ id: 'visa', minimum: 100_00, dueDay: 5 });
  builder.recordPaycheck({ amount: 1000_00 });
  builder.confirmPayment(VISA_IN_MARCH, { amount: 60_00 });

  expect(await exportRows('Assignment')).toMatchObject([
    { Name: 'Visa card', Amount: '100.00', Paid: '60.00', Status: 'Partial' },
    { Name: 'Groceries', Amount: '900.00', Paid: '0.00', Status: 'Assigned' },
  ]);
});

test('lists a paycheck with no open line as closed', async () => {
  builder.addDebt({ id: 'visa', minimum: 100_00, dueDay: 5 });
  builder.recordPaycheck({ amount: 100_00 });
  builder.confirmPayment(VISA_IN_MARCH);

  expect(await exportRows('Paycheck')).toMatchObject([{ Status: 'Closed' }]);
});

test('lists the lender balances of a debt by date', async () => {
  builder.addDebt({ id: 'visa', balance: 900_00 });
  builder.updateBalance('visa', 950_00, '2027-02-10');

  expect(await exportRows('Lender balance')).toMatchObject([
    { Name: 'Visa card', Date: '2027-02-10', Balance: '950.00' },
    { Name: 'Visa card', Date: '2027-03-01', Balance: '900.00' },
  ]);
});

test('reports progress after each batch', async () => {
  for (let bucketCount = 1; bucketCount < 300; bucketCount += 1) builder.addBucket();
  const onProgress = jest.fn();

  await exportText({}, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
