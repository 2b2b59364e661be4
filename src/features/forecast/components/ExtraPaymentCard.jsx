import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FieldError from '../../../components/form/FieldError';
import InlineAmountInput from '../../../components/form/InlineAmountInput';
import { size, spacing } from '../../../constants/theme';
import { getMinorUnitScale } from '../../../domain/currencies';
import { roundUpToNiceNumber } from '../../../domain/niceNumbers';
import { useFormat } from '../../../hooks/useFormat';
import Slider from './Slider';

const MIN_SLIDER_RANGE_MAJOR_UNITS = 500;

/** The monthly extra `amount`, set by slider or by typing. The slider's range grows to include it. */
export default function ExtraPaymentCard({ amount, minimumTotal, isReadOnly, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  // `{ amount, text?, error?, sliderMax? }`. It keeps typed text as typed and the range still during a drag,
  // until something else changes `amount`.
  const [lastEdit, setLastEdit] = useState({});
  const edit = lastEdit.amount === amount ? lastEdit : {};

  const minSliderRange = MIN_SLIDER_RANGE_MAJOR_UNITS * getMinorUnitScale(format.currency);
  const sliderMax = edit.sliderMax ?? roundUpToNiceNumber(Math.max(minSliderRange, minimumTotal, amount));
  const captionProps = { variant: 'caption', color: 'textSecondary' };
  const minimumsText = t('forecast.extra.onTopOfMinimums', { amount: format.formatAmount(minimumTotal) });

  function applyEdit(newEdit) {
    setLastEdit(newEdit);
    onChange(newEdit.amount);
  }

  function changeText(text) {
    const parsed = format.parseAmountInput(text.trim() || '0');
    applyEdit({ amount: parsed.amount ?? amount, text, error: parsed.message });
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <AppText variant="label" style={styles.flexibleText}>
          {t('forecast.extra.title')}
        </AppText>
        {isReadOnly || format.areAmountsHidden ? (
          <Amount amount={amount} variant="subheading" color="primaryText" />
        ) : (
          <InlineAmountInput
            label={t('forecast.extra.title')}
            value={edit.text ?? format.formatAmountInput(amount)}
            error={edit.error}
            onChangeText={changeText}
          />
        )}
      </View>
      <FieldError message={edit.error} />
      {isReadOnly ? (
        <AppText {...captionProps}>{minimumsText}</AppText>
      ) : (
        <>
          <View style={styles.slider}>
            <Slider
              label={t('forecast.extra.sliderLabel')}
              value={amount}
              valueText={format.formatAmount(amount)}
              max={sliderMax}
              onChange={(sliderAmount) => applyEdit({ amount: sliderAmount, sliderMax })}
            />
          </View>
          <View style={styles.row}>
            <AppText aria-hidden {...captionProps}>
              {format.formatAmount(0)}
            </AppText>
            <AppText align="center" style={styles.flexibleText} {...captionProps}>
              {minimumsText}
            </AppText>
            <AppText aria-hidden {...captionProps}>
              {format.formatAmount(sliderMax)}
            </AppText>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md + spacing.xxs },
  row: { flexDirection: 'row', gap: spacing.md },
  header: { alignItems: 'center', minHeight: size.minTouchTarget },
  flexibleText: { flex: 1 },
  slider: { marginVertical: -spacing.xs },
});
