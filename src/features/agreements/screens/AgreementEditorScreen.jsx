import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../../components/layout/ScreenHeader';
import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import CoupleFeatureGuard from '../../../components/pro/CoupleFeatureGuard';
import { usePlan } from '../../../hooks/usePlan';
import { selectAgreementSummary } from '../../../store/selectors/agreements';
import ProposalEditor from '../components/ProposalEditor';
import { useAgreementText } from '../hooks/useAgreementText';

export default function AgreementEditorScreen({ route }) {
  const { t } = useTranslation();
  const { intro } = useAgreementText();
  const summary = usePlan((state) => selectAgreementSummary(state, route.params.debtId));
  if (!summary) return <MissingTargetScreen />;

  const header = <ScreenHeader title={t('agreements.editor.title')} leading="close" />;

  return (
    <CoupleFeatureGuard feature="agreements" header={header} intro={intro}>
      <ProposalEditor summary={summary} header={header} />
    </CoupleFeatureGuard>
  );
}
