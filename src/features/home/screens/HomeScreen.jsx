import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';
import { usePlan } from '../../../hooks/usePlan';
import { selectPlanName } from '../../../store/selectors/settings';

export default function HomeScreen() {
  const planName = usePlan(selectPlanName);
  return <Screen header={<TabHeader title={planName} />} />;
}
