import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import { fontScaleLimit, fractionScale, spacing, typography } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import AppText from '../AppText';

// Upper bounds of Inter Bold's advance widths, in em.
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.3;
const SYMBOL_WIDTH = 0.78;

// The horizontal padding of a screen and of a hero card, on both sides.
const CONTENT_INSET = 2 * (spacing.screenHorizontal + spacing.xl);

// `widthRatio` is the part of a card's content width that an amount may take by default.
const LARGE_LAYOUTS = {
  display: { fractionRatio: fractionScale.large, widthRatio: 1 },
  title: { fractionRatio: fractionScale.medium, widthRatio: 1 },
};
// A row moves a wide amount below its text, so the amount need not fit beside it.
const ROW_LAYOUT = { fractionRatio: fractionScale.small, widthRatio: 0.6 };
// At large text sizes, rows give an amount a line of its own.
const LARGE_TEXT_MIN_WIDTH_RATIO = 0.75;
const MIN_FONT_SIZE = typography.caption.fontSize;

function getCharacterWidth(character) {
  if (/\d/.test(character)) return DIGIT_WIDTH;
  return /[\s.,’]/.test(character) ? SEPARATOR_WIDTH : SYMBOL_WIDTH;
}

function estimateEmWidth(text) {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0);
}

/**
 * Shows `amount` (minor units) in tabular figures with smaller cents. `variant` and `color` are those of
 * `AppText`. The font shrinks, down to caption size, to fit `maxWidth` points; pass it where the space is
 * narrower than usual. While amounts are hidden it is masked, for screen readers too.
 */
export default function Amount({ amount, variant = 'label', maxWidth, style, ...textProps }) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { areAmountsHidden, getAmountParts } = useFormat();
  const { leading, fraction, trailing, text } = getAmountParts(amount);

  const { fractionRatio, widthRatio } = LARGE_LAYOUTS[variant] ?? ROW_LAYOUT;
  const minWidthRatio = fontScale > fontScaleLimit.regular ? LARGE_TEXT_MIN_WIDTH_RATIO : 0;
  const availableWidth = maxWidth ?? (windowWidth - CONTENT_INSET) * Math.max(widthRatio, minWidthRatio);
  const emWidth = estimateEmWidth(leading + trailing) + estimateEmWidth(fraction) * fractionRatio;
  const maxFontSize = Math.max(Math.floor(availableWidth / emWidth), MIN_FONT_SIZE);
  const fontSize = Math.min(typography[variant].fontSize, maxFontSize);
  const letterSpacing = typography[variant].letterSpacing * (fontSize / typography[variant].fontSize);

  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={Math.min(maxFontSize / fontSize, fontScaleLimit.max)}
      style={[styles.amount, { fontSize, letterSpacing }, style]}
      {...textProps}
    >
      {areAmountsHidden ? (
        text
      ) : (
        <>
          {leading}
          <Text style={[styles.fraction, { fontSize: fontSize * fractionRatio }]}>{fraction}</Text>
          {trailing}
        </>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
  fraction: { letterSpacing: -0.2 },
});
