import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import CommitmentRow from '../../../../components/ledger/CommitmentRow';
import ObligationRow from '../../../../components/ledger/ObligationRow';
import ItemActions from './ItemActions';

export default function PastDueRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const obligation = item.source;
  const { targetId, dueMonth } = obligation;
  const action = {
    icon: Check,
    label: t('meetings.actions.confirmPaid'),
    onPress: () => navigation.navigate('ConfirmAction', { targetId, dueMonth }),
  };
  const buttons = <ItemActions item={item} action={action} />;

  if (obligation.unfundedAmount > 0) return <ObligationRow obligation={obligation}>{buttons}</ObligationRow>;
  return <CommitmentRow commitment={obligation}>{buttons}</CommitmentRow>;
}
