import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import CoupleFeatureGuard from '../../../components/pro/CoupleFeatureGuard';
import LapseBanner from '../../../components/pro/LapseBanner';
import { usePlan } from '../../../hooks/usePlan';
import { selectAgreementSummary } from '../../../store/selectors/agreements';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { selectPartner } from '../../../store/selectors/members';
import AgreementActions from '../components/AgreementActions';
import AgreementBadge from '../components/AgreementBadge';
import DebtHeading from '../components/DebtHeading';
import HistoryRow from '../components/HistoryRow';
import TermsCard from '../components/TermsCard';
import { useAgreementText } from '../hooks/useAgreementText';

export default function AgreementDetailScreen({ route }) {
  const { t } = useTranslation();
  const { intro } = useAgreementText();
  const isPro = usePlan(selectIsPro);
  const partner = usePlan(selectPartner);
  const summary = usePlan((state) => selectAgreementSummary(state, route.params.debtId));
  if (!summary) return <MissingTargetScreen />;

  const { debt, agreement, proposal, history, isStale } = summary;
  const terms = proposal ?? agreement;
  const isEditable = isPro && !debt.isPaidOff && !debt.archived;
  const pastAgreements = history.filter((item) => item !== agreement && item !== proposal);
  const sections = [
    { key: 'inForce', title: t('agreements.detail.holds'), data: proposal && agreement ? [agreement] : [] },
    { key: 'history', title: t('agreements.detail.history'), data: pastAgreements },
  ].filter((section) => section.data.length > 0);

  const header = <ScreenHeader title={t('agreements.detail.title')} />;
  const overview = (
    <>
      <LapseBanner feature="agreements" />
      <DebtHeading debt={debt} badge={terms && <AgreementBadge agreement={terms} />} />
      {terms && <TermsCard agreement={terms} debt={debt} />}
      {isStale && !proposal && (
        <Banner tone="warning" icon={CalendarClock} message={t('agreements.detail.staleMessage')} />
      )}
      {partner && !terms && (
        <EmptyState
          isCompact
          illustration="conversation"
          title={t('agreements.list.missing')}
          message={isEditable && t('agreements.detail.emptyMessage')}
        />
      )}
      {!partner && (
        <Banner title={t('agreements.detail.endedTitle')} message={t('agreements.detail.endedMessage')} />
      )}
    </>
  );

  return (
    <CoupleFeatureGuard feature="agreements" header={header} intro={intro} hasHistory={history.length > 0}>
      <ListScreen
        header={header}
        footer={isEditable && <AgreementActions summary={summary} />}
        sections={sections}
        renderRow={(item) => <HistoryRow agreement={item} />}
        ListHeaderComponent={overview}
      />
    </CoupleFeatureGuard>
  );
}
