import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import GradientFill from '../../../components/GradientFill';
import MissingTargetScreen from '../../../components/ledger/MissingTargetScreen';
import { fontScaleLimit, spacing } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { usePlan } from '../../../hooks/usePlan';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectDebt, selectDebtTotals } from '../../../store/selectors/debts';
import ArchiveDebtButton from '../components/ArchiveDebtButton';
import PayoffBurst from '../components/PayoffBurst';
import PayoffFacts from '../components/PayoffFacts';

export default function DebtPaidOffScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isNarrowWindow = useIsNarrowWindow();
  const debt = usePlan((state) => selectDebt(state, route.params.debtId));
  const totals = usePlan(selectDebtTotals);

  useEffect(() => {
    playSuccessHaptic();
  }, []);

  if (!debt) return <MissingTargetScreen />;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <GradientFill colorKeys={['heroTrack', 'heroStart', 'heroEnd']} isDiagonal />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PayoffBurst />
        <View style={styles.headline}>
          <AppText
            role="heading"
            variant={isNarrowWindow ? 'heading' : 'title'}
            color="onHero"
            align="center"
            maxFontSizeMultiplier={fontScaleLimit.regular}
          >
            {t('debts.paidOff.title', { name: debt.name })}
          </AppText>
          <AppText color="onHeroSecondary" align="center">
            {totals.openDebtCount === 0
              ? t('debts.paidOff.debtFree')
              : t('debts.paidOff.remaining', { count: totals.openDebtCount })}
          </AppText>
        </View>
        <PayoffFacts debt={debt} totals={totals} />
      </ScrollView>
      <View style={styles.footer}>
        <Button variant="onHero" label={t('common.actions.done')} onPress={() => navigation.goBack()} />
        {!debt.archived && <ArchiveDebtButton debt={debt} variant="textOnHero" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, padding: spacing.screenHorizontal },
  headline: { gap: spacing.sm },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.screenHorizontal, paddingVertical: spacing.md },
});
