import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../../components/feedback/ErrorBanner';
import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildWithdrawQuestionChanges } from '../../../domain/questions/questionChanges';
import { canWithdrawQuestion } from '../../../domain/questions/questionStatus';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';
import { selectIsPro } from '../../../store/selectors/entitlement';

/** The header of an unrevealed question. Withdrawing calls `onWithdrawn`, then closes the screen. */
export default function OpenQuestionHeader({ question, onWithdrawn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isPro = usePlan(selectIsPro);
  const saveChanges = usePlan((state) => state.saveChanges);

  const withdrawal = useConfirmedAction(async () => {
    await saveChanges(buildWithdrawQuestionChanges(question.id));
    onWithdrawn?.();
    navigation.goBack();
    showToast(t('questions.withdraw.done'), { tone: 'info' });
  });

  const withdrawButton = isPro && canWithdrawQuestion(question) && (
    <IconButton icon={Trash2} label={t('questions.withdraw.action')} onPress={withdrawal.openSheet} />
  );

  return (
    <>
      <ScreenHeader title={t('questions.detailTitle')} trailing={withdrawButton} />
      <ConfirmSheet
        title={t('questions.withdraw.title')}
        message={t('questions.withdraw.message')}
        confirmLabel={t('questions.withdraw.confirm')}
        isDestructive
        {...withdrawal.sheetProps}
      >
        <ErrorBanner error={withdrawal.error} />
      </ConfirmSheet>
    </>
  );
}
