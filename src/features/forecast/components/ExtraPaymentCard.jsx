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
import SliderCaptions from './SliderCaptions';

const MIN_SLIDER_RANGE_MAJOR_UNITS = 500;

/**
 * The monthly extra `amount`, set by slider or by typing. The slider's range grows to include it. `onDrag` and
 * `onChange` are those of `Slider`, and typing calls `onChange` too.
 */
export default function ExtraPaymentCard({ amount, minimumTotal, isReadOnly, onDrag, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  // `{ amount, text?, error?, sliderMax? }`. It keeps typed text as typed and the range still during a drag,
  // until something else changes `amount`.
  const [lastEdit, setLastEdit] = useState({});
  const edit = lastEdit.amount === amount ? lastEdit : {};

  const minSliderRange = MIN_SLIDER_RANGE_MAJOR_UNITS * getMinorUnitScale(format.currency);
  const sliderMax = edit.sliderMax ?? roundUpToNiceNumber(Math.max(minSliderRange, minimumTotal, amount));
  const minimumsText = t('forecast.extra.onTopOfMinimums', { amount: format.formatAmount(minimumTotal) });

  function dragSlider(sliderAmount) {
    setLastEdit({ amount: sliderAmount, sliderMax });
    onDrag(sliderAmount);
  }

  function releaseSlider(sliderAmount) {
    setLastEdit({ amount: sliderAmount, sliderMax });
    onChange(sliderAmount);
  }

  function changeText(text) {
    const parsed = format.parseAmountInput(text.trim() || '0');
    const typedAmount = parsed.amount ?? amount;
    setLastEdit({ amount: typedAmount, text, error: parsed.message });
    onChange(typedAmount);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" style={styles.title}>
          {t('forecast.extra.title')}
        </AppText>
        {isReadOnly ? (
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
        <AppText variant="caption" color="textSecondary">
          {minimumsText}
        </AppText>
      ) : (
        <>
          <View style={styles.slider}>
            <Slider
              label={t('forecast.extra.sliderLabel')}
              value={amount}
              valueText={format.formatAmount(amount)}
              max={sliderMax}
              onDrag={dragSlider}
              onChange={releaseSlider}
            />
          </View>
          <SliderCaptions
            minText={format.formatAmount(0)}
            maxText={format.formatAmount(sliderMax)}
            hint={minimumsText}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md + spacing.xxs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: size.minTouchTarget,
  },
  title: { flexGrow: 1 },
  slider: { marginVertical: -spacing.xs },
});
