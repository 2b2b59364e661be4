import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/feedback/EmptyState';
import IconButton from '../../../components/IconButton';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import InvitePartnerButton from '../../../components/members/InvitePartnerButton';
import CoupleFeatureGuard from '../../../components/pro/CoupleFeatureGuard';
import LapseBanner from '../../../components/pro/LapseBanner';
import { groupBy } from '../../../domain/arrays';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectAgreementSummaries } from '../../../store/selectors/agreements';
import { selectPartner } from '../../../store/selectors/members';
import { selectIsPastComparison } from '../../../store/selectors/partnerBalance';
import AgreementRow from '../components/AgreementRow';
import AgreementsHero from '../components/AgreementsHero';
import { useAgreementText } from '../hooks/useAgreementText';

const SECTIONS = [
  { key: 'toReview', titleKey: 'agreements.list.toReview' },
  { key: 'waiting', titleKey: 'agreements.events.waitingForPartner' },
  { key: 'agreed', titleKey: 'agreements.list.agreed' },
  { key: 'missing', titleKey: 'agreements.list.missing' },
  { key: 'ended', titleKey: 'agreements.detail.history' },
];

function getSectionKey({ agreement, proposal, history, needsReview }, hasPartner) {
  if (!hasPartner) return history.length > 0 ? 'ended' : null;
  if (needsReview) return 'toReview';
  if (proposal) return 'waiting';
  return agreement ? 'agreed' : 'missing';
}

export default function AgreementsScreen({ navigation }) {
  const { t } = useTranslation();
  const { intro } = useAgreementText();
  const { isFeatureLocked } = useProAccess();
  const getMemberName = useMemberName();
  const partner = usePlan(selectPartner);
  const hasComparison = usePlan(selectIsPastComparison) || partner !== null;
  const summaries = usePlan(selectAgreementSummaries);
  const hasHistory = summaries.some((summary) => summary.history.length > 0);

  const summariesBySection = groupBy(summaries, (summary) => getSectionKey(summary, partner !== null));
  const sections = SECTIONS.filter(({ key }) => summariesBySection.has(key)).map(({ key, titleKey }) => ({
    key,
    title: t(titleKey, { name: getMemberName(partner?.id) }),
    data: summariesBySection.get(key),
  }));

  const balanceButton = hasComparison && !isFeatureLocked('partnerBalance') && (
    <IconButton
      icon={Scale}
      label={t('agreements.balance.title')}
      onPress={() => navigation.navigate('PartnerBalance', undefined, { pop: true })}
    />
  );
  const header = <ScreenHeader title={t('agreements.title')} trailing={balanceButton} />;
  const addDebtAction = {
    label: t('agreements.list.addDebt'),
    icon: Plus,
    onPress: () => navigation.navigate('DebtEditor'),
  };
  const emptyState = (
    <EmptyState
      illustration="debts"
      title={intro.title}
      message={t('agreements.list.noDebtsMessage')}
      action={addDebtAction}
    />
  );

  return (
    <CoupleFeatureGuard feature="agreements" header={header} intro={intro} hasHistory={hasHistory}>
      <ListScreen
        header={header}
        footer={!partner && <InvitePartnerButton />}
        sections={sections}
        renderRow={(summary) => <AgreementRow summary={summary} />}
        ListHeaderComponent={
          <>
            <LapseBanner feature="agreements" />
            {summaries.length > 0 && <AgreementsHero summaries={summaries} hasPartner={partner !== null} />}
          </>
        }
        ListEmptyComponent={emptyState}
      />
    </CoupleFeatureGuard>
  );
}
