import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ObligationRow from '../../../../components/ledger/ObligationRow';
import ItemActions from './ItemActions';

export default function UnfundedRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetId, dueMonth } = item.source;
  const action = {
    label: t('meetings.actions.seeOptions'),
    onPress: () => navigation.navigate('Obligation', { targetId, dueMonth }),
  };

  return (
    <ObligationRow obligation={item.source}>
      <ItemActions item={item} action={action} />
    </ObligationRow>
  );
}
