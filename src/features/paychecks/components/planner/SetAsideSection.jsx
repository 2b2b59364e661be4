import { useTranslation } from 'react-i18next';

import Banner from '../../../../components/feedback/Banner';
import Section from '../../../../components/layout/Section';
import RowGroup from '../../../../components/lists/RowGroup';
import { acceptSetAside } from '../../../../domain/planner/plannerEdits';
import { suggestSetAside } from '../../../../domain/planner/setAside';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlanner, usePlannerInput } from '../../hooks/usePlanner';
import { useVisibleLines } from '../../hooks/useVisibleLines';
import LineRow from './LineRow';
import LinesTotal from './LinesTotal';

function getReasonKey(lines) {
  if (lines.length > 1) return 'paychecks.setAside.reasonSeveral';
  return lines[0].fundedAmount > 0 ? 'paychecks.setAside.reasonPartlyFunded' : 'paychecks.setAside.reason';
}

function SetAsideOffer() {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();
  const { plan, actions } = usePlanner();
  const amount = usePlannerInput((input) => suggestSetAside(plan, input)?.amount);
  const lines = usePlannerInput((input) => suggestSetAside(plan, input)?.lines);
  if (!amount) return null;

  const [{ name, requiredAmount, dueDate }, ...otherLines] = lines;
  const titleValues = { amount: formatAmount(amount), name, count: otherLines.length };
  const hasOneLine = otherLines.length === 0;

  return (
    <Banner
      tone="warning"
      icon={null}
      title={t(hasOneLine ? 'paychecks.setAside.offer' : 'paychecks.setAside.offerSeveral', titleValues)}
      message={t(getReasonKey(lines), { amount: formatAmount(requiredAmount), date: formatDate(dueDate) })}
      action={{
        label: t('paychecks.setAside.accept'),
        onPress: () => actions.fillLines((edits) => acceptSetAside(plan, edits)),
      }}
    />
  );
}

/** Offers the suggested set-aside, and lists its lines once accepted. */
export default function SetAsideSection() {
  const { t } = useTranslation();
  const lines = useVisibleLines(usePlanner().plan.setAsideLines);
  if (lines.length === 0) return <SetAsideOffer />;

  return (
    <Section title={t('paychecks.setAside.title')} trailing={<LinesTotal lines={lines} />}>
      <RowGroup>
        {lines.map((line) => (
          <LineRow key={line.key} line={line} />
        ))}
      </RowGroup>
    </Section>
  );
}
