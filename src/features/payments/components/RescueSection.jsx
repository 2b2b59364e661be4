import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Section from '../../../components/layout/Section';
import ObligationRow from '../../../components/ledger/ObligationRow';
import RowGroup from '../../../components/lists/RowGroup';
import MemberDot from '../../../components/members/MemberDot';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectPaycheckOverride } from '../../../store/selectors/paychecks';

/** What Debt Rescue left short on `paycheck`, and who changed its order. */
export default function RescueSection({ paycheck }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const override = usePlan((state) => selectPaycheckOverride(state, paycheck.id));

  const overrideNote = paycheck.isRescue && override && (
    <MemberDot
      memberId={override.createdBy}
      label={t('payments.promise.override', { name: getMemberName(override.createdBy) })}
    />
  );
  if (paycheck.shortfall === 0) return overrideNote;

  return (
    <Section
      title={t('payments.promise.shortTitle')}
      trailing={<Amount amount={paycheck.shortfall} color="warning" />}
    >
      <RowGroup>
        {paycheck.shortObligations.map((obligation) => (
          <ObligationRow key={obligation.id} obligation={obligation} />
        ))}
      </RowGroup>
      <AppText variant="footnote" color="textSecondary">
        {t('payments.promise.shortNote')}
      </AppText>
      {overrideNote}
    </Section>
  );
}
