import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';

/** The ends of a slider's range, with `hint` between them or, with less room, below them. */
export default memo(function SliderCaptions({ minText, maxText, hint }) {
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const isHintInline = !isLargeText && !isNarrowWindow;
  const hintText = (
    <AppText variant="caption" color="textSecondary" align="center" style={isHintInline && styles.inlineHint}>
      {hint}
    </AppText>
  );

  return (
    <View style={styles.captions}>
      <View style={styles.range}>
        <AppText aria-hidden variant="caption" color="textSecondary">
          {minText}
        </AppText>
        {isHintInline && hintText}
        <AppText aria-hidden variant="caption" color="textSecondary">
          {maxText}
        </AppText>
      </View>
      {!isHintInline && hintText}
    </View>
  );
});

const styles = StyleSheet.create({
  captions: { gap: spacing.xs },
  range: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  inlineHint: { flex: 1 },
});
