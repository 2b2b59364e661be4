import Papa from 'papaparse';
import { weakMapMemoize } from 'reselect';

import { CURRENCIES, getMinorUnitScale } from '../../domain/currencies';
import { MILLI_PERCENT_SCALE } from '../../domain/percent';
import { yieldToEventLoop } from '../../sync/scheduling';

/** Rows built between yields: under 10 ms without a JIT. */
const DEFAULT_BATCH_ROW_COUNT = 150;
const LINE_END = '\r\n';

const COLUMN_ORDER = [
  'record',
  'date',
  'name',
  'type',
  'member',
  'amount',
  'paid',
  'balance',
  'minimum',
  'target',
  'currency',
  'apr',
  'dueDay',
  'dueDate',
  'status',
  'note',
];
const COMMON_COLUMNS = ['record', 'currency'];
const AMOUNT_COLUMNS = new Set(['amount', 'paid', 'balance', 'minimum', 'target']);

// Unlike Papa Parse's default, this matches after leading whitespace and does not match a negative number.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@]/;

function listColumns(tables) {
  const usedColumns = [...COMMON_COLUMNS, ...tables.flatMap((table) => table.columns)];
  return COLUMN_ORDER.filter((column) => usedColumns.includes(column));
}

function formatCell(column, value, { currency, decimalSeparator }) {
  if (value === null || value === undefined) return null;
  if (column === 'apr') return String(value / MILLI_PERCENT_SCALE).replace('.', decimalSeparator);
  if (!AMOUNT_COLUMNS.has(column)) return value;

  const majorUnits = value / getMinorUnitScale(currency);
  return majorUnits.toFixed(CURRENCIES[currency].decimalCount).replace('.', decimalSeparator);
}

function serializeRows(cellRows, { decimalSeparator }) {
  // Spreadsheets in decimal-comma regions split fields at semicolons.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return Papa.unparse(cellRows, { delimiter, newline: LINE_END, escapeFormulae: FORMULA_PATTERN });
}

function* generateRowBatches(tables, context) {
  let batch = [];
  for (const table of tables) {
    const { batchRowCount = DEFAULT_BATCH_ROW_COUNT } = table;
    const record = context.t(`csvExport.tables.${table.id}.record`);
    for (const item of table.listItems(context)) {
      batch.push(
        ...table.buildRows(item, context).map((row) => ({ record, currency: context.currency, ...row })),
      );
      if (batch.length >= batchRowCount) {
        yield batch;
        batch = [];
      }
    }
  }
  if (batch.length > 0) yield batch;
}

/**
 * Resolves with the CSV text of `tables` (items of `TABLES`) under one header row. `options` is
 * `{ ledger, balanceUpdates, currency, decimalSeparator, t, getMemberName }`. `onProgress` receives a fraction
 * from 0 to 1.
 */
export async function buildCsv(tables, options, onProgress) {
  // Thousands of rows share a few labels, and each i18next lookup is slow without a JIT.
  const context = { ...options, t: weakMapMemoize(options.t) };
  const columns = listColumns(tables);
  const header = columns.map((column) => context.t(`csvExport.columns.${column}`));
  const totalRowCount = tables.reduce((sum, table) => sum + table.countRows(context), 0);
  const chunks = [serializeRows([header], context)];
  let rowCount = 0;

  for (const rows of generateRowBatches(tables, context)) {
    const cellRows = rows.map((row) => columns.map((column) => formatCell(column, row[column], context)));
    // Unlike `+`, `join` flattens the string now instead of in one long task at the end.
    chunks.push([LINE_END, serializeRows(cellRows, context)].join(''));
    rowCount += rows.length;
    onProgress?.(rowCount / totalRowCount);
    await yieldToEventLoop();
  }

  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  return Papa.BYTE_ORDER_MARK + chunks.join('');
}
