import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import { spacing } from '../../../../constants/theme';
import { HOME_CARDS } from '../../homeCards';
import CardLabel from '../CardLabel';

/** One Pro card, which opens its feature. `cardKey` is a key of `HOME_CARDS`. */
export default function HomeCard({ cardKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, titleKey, routeName, Content } = HOME_CARDS[cardKey];

  return (
    <Card onPress={() => navigation.navigate(routeName)} style={styles.card}>
      <CardLabel
        icon={icon}
        label={t(titleKey)}
        trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
      />
      <Content />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
