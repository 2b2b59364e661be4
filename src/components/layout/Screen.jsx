import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { useScreenContentStyle } from '../../hooks/useScreenContentStyle';
import ScreenFrame from './ScreenFrame';

// Points kept visible below the caret: the rest of the focused input and its error message.
const FOCUSED_INPUT_CLEARANCE = 56;

/**
 * The root of a screen. `children` scroll, spaced 16 points apart, and clear the keyboard, the safe areas
 * and, on a tab, the tab bar. `header` is a `ScreenHeader` or `TabHeader`. `footer` holds the main action,
 * pinned above the keyboard; `isFooterRaised` gives it its own surface. For long lists use `ListScreen`.
 */
export default function Screen({
  header,
  footer,
  isFooterRaised = false,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingStyle = useScreenContentStyle({ hasFooter: Boolean(footer) });

  return (
    <ScreenFrame
      header={header}
      footer={footer}
      isFooterRaised={isFooterRaised}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[paddingStyle, styles.content, contentStyle]}
        {...scrollViewProps}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
