import { useTranslation } from 'react-i18next';

import AppText from '../../../../components/AppText';
import Section from '../../../../components/layout/Section';
import RowGroup from '../../../../components/lists/RowGroup';
import { canRaiseLine } from '../../../../domain/planner/planLines';
import { usePlanner } from '../../hooks/usePlanner';
import { useVisibleLines } from '../../hooks/useVisibleLines';
import AddLineButtons from './AddLineButtons';
import LineRow from './LineRow';
import LinesTotal from './LinesTotal';
import QuickFillChips from './QuickFillChips';

/** The lines that the user splits the rest across. Debt Rescue offers buckets only. */
export default function BucketsSection() {
  const { t } = useTranslation();
  const { plan, isRescue } = usePlanner();
  const lines = useVisibleLines(plan.flexibleLines);
  const defaultLine = lines.find(canRaiseLine);
  const addableDebtLines = isRescue ? [] : plan.flexibleLines.filter((line) => !lines.includes(line));

  return (
    <Section
      title={isRescue ? t('paychecks.rescue.keptTitle') : t('paychecks.lines.title')}
      trailing={<LinesTotal lines={lines} />}
    >
      {!isRescue && <QuickFillChips />}
      {lines.length > 0 && (
        <RowGroup>
          {lines.map((line) => (
            <LineRow key={line.key} line={line} isActiveByDefault={line === defaultLine} />
          ))}
        </RowGroup>
      )}
      <AddLineButtons debtLines={addableDebtLines} />
      {plan.readOnlyBucketCount > 0 && (
        <AppText variant="footnote" color="textSecondary" align="center">
          {t('paychecks.lines.readOnly', { count: plan.readOnlyBucketCount })}
        </AppText>
      )}
    </Section>
  );
}
