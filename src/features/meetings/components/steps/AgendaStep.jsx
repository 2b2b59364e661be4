import ScreenTitle from '../../../../components/layout/ScreenTitle';
import AllClearCard from '../AllClearCard';
import StepLayout from './StepLayout';

/** A step that lists agenda `items` below `headline`, or shows `allClear`. Both are `{ title, message }`. */
export default function AgendaStep({ items, headline, allClear, ...layoutProps }) {
  const intro = items.length > 0 ? <ScreenTitle {...headline} /> : <AllClearCard {...allClear} />;
  return <StepLayout intro={intro} data={items} {...layoutProps} />;
}
