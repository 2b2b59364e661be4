import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import ItemActions from './ItemActions';
import TopicRow from './TopicRow';

export default function StaleBalanceRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('meetings.actions.updateBalance'),
    onPress: () => navigation.navigate('UpdateBalance', { debtId: item.source.id }),
  };

  return (
    <TopicRow item={item} icon={Clock} isPending={item.source.isPending}>
      <ItemActions item={item} action={action} />
    </TopicRow>
  );
}
