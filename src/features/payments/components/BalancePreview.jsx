import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Banner from '../../../components/feedback/Banner';
import Icon from '../../../components/Icon';
import { fontFamily, spacing } from '../../../constants/theme';
import { isSavingsKind } from '../../../domain/buckets/bucketKinds';
import { previewDeposit } from '../../../domain/buckets/depositPreview';
import { useFormat } from '../../../hooks/useFormat';
import { getSpokenText } from '../../../i18n/amountMask';

function AmountChange({ label, before, after }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const sentence = t('payments.confirm.change', {
    label,
    before: formatAmount(before),
    after: formatAmount(after),
  });

  return (
    <View accessible role="group" aria-label={getSpokenText(sentence)} style={styles.row}>
      <AppText variant="footnote" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.row}>
        <Amount amount={before} color="textSecondary" style={styles.before} />
        <Icon icon={ArrowRight} color="textSecondary" size={14} />
        <Amount amount={after} />
      </View>
    </View>
  );
}

/** What a payment of `amount`, described by `preview`, does to a debt's balance or to a bucket's savings. */
export default function BalancePreview({ target, amount, preview }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormat();

  if (preview.isIncludedInBalance) {
    return (
      <Banner
        isAnnounced
        title={t('payments.confirm.includedTitle')}
        message={t('payments.confirm.includedMessage', {
          date: formatDate(target.asOfDate),
          balance: formatAmount(target.balance),
        })}
      />
    );
  }
  if (preview.balanceAfter !== null) {
    return (
      <AmountChange
        label={t('payments.confirm.balanceAfter')}
        before={target.balance}
        after={preview.balanceAfter}
      />
    );
  }
  if (!isSavingsKind(target.kind)) return null;

  return (
    <AmountChange
      label={t('payments.confirm.savedAfter')}
      before={target.savedAmount}
      after={previewDeposit(target, amount)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xxs,
    maxWidth: '100%',
  },
  label: { flexGrow: 1 },
  before: { fontFamily: fontFamily.regular },
});
