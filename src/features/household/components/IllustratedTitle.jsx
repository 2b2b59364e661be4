import { StyleSheet, View } from 'react-native';

import Illustration from '../../../components/illustrations/Illustration';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import { useIsShortWindow } from '../hooks/useIsShortWindow';

const ILLUSTRATION_HEIGHT = 210;
const SMALL_ILLUSTRATION_HEIGHT = 116;

/**
 * A centred `ScreenTitle` under an `illustration`. `isCompact` leaves room for a code or key below: the
 * illustration is small, and omitted in a short window.
 */
export default function IllustratedTitle({ illustration, isCompact = false, title, message }) {
  const isShortWindow = useIsShortWindow();
  const hasIllustration = !isCompact || !isShortWindow;
  const height = isCompact || isShortWindow ? SMALL_ILLUSTRATION_HEIGHT : ILLUSTRATION_HEIGHT;

  return (
    <>
      {hasIllustration && (
        <View style={styles.illustration}>
          <Illustration name={illustration} height={height} />
        </View>
      )}
      <ScreenTitle align="center" title={title} message={message} />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
