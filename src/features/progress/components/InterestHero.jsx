import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import HeroCard from '../../../components/HeroCard';
import { spacing } from '../../../constants/theme';
import { useInsightText } from '../../../hooks/useInsightText';

/** The insight of type 'interestCost'. */
export default function InterestHero({ insight }) {
  const navigation = useNavigation();
  const { title, message, action } = useInsightText(insight);

  return (
    <HeroCard style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="footnote" color="onHeroSecondary">
          {title}
        </AppText>
        <Amount amount={insight.amount} variant="display" color="onHero" />
        <AppText variant="bodySmall" color="onHeroSecondary">
          {message}
        </AppText>
      </View>
      <Button variant="onHero" label={action.label} onPress={() => navigation.navigate(action.routeName)} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  text: { gap: spacing.xxs },
});
