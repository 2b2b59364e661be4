import { buildChartLayout, listAmountTicks, listMonthTicks, readChartMonth } from './chartLayout';
import { positionLineLabels } from './lineLabels';

const PLOT = { width: 280, height: 100, topAmount: 1000_00 };

function buildFallingSeries(monthCount, values) {
  const amounts = Array.from({ length: monthCount + 1 }, (_, index) => 1000_00 * (1 - index / monthCount));
  return { label: 'Avalanche', startMonth: '2027-03', amounts, ...values };
}

test.each([
  [25_380_75, [0, 10_000_00, 20_000_00, 30_000_00]],
  [0, [0, 1_00]],
])('rounds an axis up to %i to the ticks %j', (amount, expected) => {
  expect(listAmountTicks([{ amounts: [amount] }])).toEqual(expected);
});

test('draws a line from the top left to the bottom right', () => {
  const { lines } = buildChartLayout([buildFallingSeries(2)], PLOT);

  expect(lines[0].path).toBe('M0.0 0.0L140.0 50.0L280.0 100.0');
});

test('draws every fifth month of 599 and still reaches the last', () => {
  const { lines } = buildChartLayout([buildFallingSeries(599)], PLOT);

  expect(lines[0].path).toMatch(/^M0\.0 0\.0L2\.3 0\.8L.*L280\.0 100\.0$/);
});

test('puts the ticks of a long chart on each January', () => {
  const monthTicks = listMonthTicks(buildChartLayout([buildFallingSeries(40)], PLOT));

  expect(monthTicks.map(({ month }) => month)).toEqual(['2028-01', '2029-01', '2030-01']);
});

test('reads a line that has ended at 0 as 0', () => {
  const layout = buildChartLayout([buildFallingSeries(2), buildFallingSeries(8)], PLOT);

  expect(readChartMonth(layout, 4).entries.map(({ amount }) => amount)).toEqual([0, 500_00]);
});

test('reads nothing from a line that starts later', () => {
  const layout = buildChartLayout(
    [buildFallingSeries(8), buildFallingSeries(2, { startMonth: '2027-06' })],
    PLOT,
  );

  expect(readChartMonth(layout, 1).entries).toHaveLength(1);
});

test('labels two close lines on opposite sides', () => {
  const layout = buildChartLayout(
    [29, 30, 62].map((monthCount) => buildFallingSeries(monthCount)),
    PLOT,
  );

  const [lowerLabel, upperLabel] = positionLineLabels(layout);

  expect(lowerLabel.box.right).toBeLessThan(layout.lines[0].points.at(-1).x);
  expect(upperLabel.box.left).toBeGreaterThan(layout.lines[1].points.at(-1).x);
});
