import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import ItemActions from './ItemActions';
import TopicRow from './TopicRow';

export default function UnbalancedPlanRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlanner = () => navigation.navigate('PaycheckPlanner', { paycheckId: item.source.id });

  return (
    <TopicRow item={item} icon={Wallet}>
      <ItemActions item={item} action={{ label: t('meetings.actions.assign'), onPress: openPlanner }} />
    </TopicRow>
  );
}
