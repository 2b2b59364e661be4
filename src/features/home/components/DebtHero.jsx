import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import HeroCard from '../../../components/HeroCard';
import ProgressBar from '../../../components/ProgressBar';
import { spacing } from '../../../constants/theme';
import { roundToWholePercent } from '../../../domain/wholePercent';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectDebtTotals } from '../../../store/selectors/debts';
import { selectPartner } from '../../../store/selectors/members';

function NoDebtHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeroCard style={styles.noDebtCard}>
      <AppText role="heading" variant="heading" color="onHero">
        {t('home.hero.noDebts')}
      </AppText>
      <AppText variant="bodySmall" color="onHeroSecondary">
        {t('home.hero.noDebtsHint')}
      </AppText>
      <Button
        variant="onHero"
        size="small"
        icon={Plus}
        label={t('debts.add')}
        onPress={() => navigation.navigate('DebtEditor')}
        style={styles.addButton}
      />
    </HeroCard>
  );
}

export default function DebtHero() {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { balance, highestBalance, paidOffAmount, paidOffRatio, openDebtCount } = usePlan(selectDebtTotals);
  const partner = usePlan(selectPartner);
  if (highestBalance === 0) return <NoDebtHero />;

  return (
    <HeroCard>
      <View accessible style={styles.total}>
        <AppText variant="footnote" color="onHeroSecondary">
          {openDebtCount === 0 ? t('home.hero.debtFree') : t('home.hero.total')}
        </AppText>
        <Amount amount={balance} variant="display" color="onHero" />
      </View>
      <ProgressBar variant="onHero" progress={paidOffRatio} label={t('home.hero.progress')} />
      <View accessible style={styles.summary}>
        <View style={styles.paidOff}>
          <Amount amount={paidOffAmount} color="onHero" />
          <AppText variant="footnote" color="onHeroSecondary">
            {partner ? t('home.hero.paidOffTogether') : t('home.hero.paidOff')}
          </AppText>
        </View>
        <AppText variant="label" color="onHero">
          {formatPercent(roundToWholePercent(paidOffRatio))}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.xxs, paddingBottom: 6 },
  summary: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, paddingTop: spacing.sm },
  paidOff: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  noDebtCard: { gap: spacing.xs },
  addButton: { alignSelf: 'flex-start', marginTop: spacing.md },
});
