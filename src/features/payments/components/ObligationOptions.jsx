import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { radius, size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../hooks/useTheme';
import CorrectAmountSheet from './CorrectAmountSheet';

/** The secondary actions on an `obligation` that is due. */
export default function ObligationOptions({ obligation, correctionForm, onMarkNotDue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatAmount } = useFormat();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { targetType, targetId, dueMonth, amount, originalAmount } = obligation;
  const isUnpaid = obligation.unpaidAmount > 0;

  return (
    <View style={[styles.panel, { borderColor: colors.progressTrack }]}>
      <RowGroup variant="plain">
        {isUnpaid && (
          <ListRow
            leading={<Icon icon={Banknote} color="primaryText" />}
            title={t('payments.obligation.recordPayment')}
            subtitle={t('payments.obligation.recordPaymentHint')}
            hasChevron
            onPress={() => navigation.replace('ConfirmAction', { targetType, targetId, dueMonth })}
          />
        )}
        <ListRow
          leading={<Icon icon={Pencil} color="primaryText" />}
          title={t('payments.correction.title')}
          subtitle={
            amount === originalAmount
              ? t('payments.correction.rowHint')
              : t('payments.correction.changed', {
                  original: formatAmount(originalAmount),
                  amount: formatAmount(amount),
                })
          }
          hasChevron
          onPress={() => setIsCorrecting(true)}
        />
        {isUnpaid && (
          <ListRow
            leading={<Icon icon={CalendarOff} color="primaryText" />}
            title={t('payments.obligation.notDue')}
            subtitle={t('payments.obligation.notDueHint')}
            onPress={onMarkNotDue}
          />
        )}
      </RowGroup>
      <CorrectAmountSheet
        obligation={obligation}
        form={correctionForm}
        isVisible={isCorrecting}
        onClose={() => setIsCorrecting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: size.divider, borderRadius: radius.md, paddingHorizontal: spacing.cardPadding },
});
