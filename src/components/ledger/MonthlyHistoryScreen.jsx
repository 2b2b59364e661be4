import { groupBy } from '../../domain/arrays';
import { getMonth } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import ListScreen from '../layout/ListScreen';
import ScreenHeader from '../layout/ScreenHeader';

/** A virtualized list of `rows` with a section for each month of their `date`. */
export default function MonthlyHistoryScreen({ title, rows, renderRow }) {
  const { formatMonthHeading } = useFormat();
  const rowsByMonth = groupBy(rows, (row) => getMonth(row.date));
  const sections = [...rowsByMonth].map(([month, data]) => ({
    key: month,
    title: formatMonthHeading(month),
    data,
  }));

  return <ListScreen header={<ScreenHeader title={title} />} sections={sections} renderRow={renderRow} />;
}
