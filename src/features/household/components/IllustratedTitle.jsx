import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Illustration from '../../../components/illustrations/Illustration';
import ScreenTitle from '../../../components/layout/ScreenTitle';

/** A centred `ScreenTitle` under an `illustration` that takes `heightRatio` of the window's height. */
export default function IllustratedTitle({ illustration, heightRatio, title, message }) {
  const { height: windowHeight } = useWindowDimensions();

  return (
    <>
      <View style={styles.illustration}>
        <Illustration name={illustration} height={windowHeight * heightRatio} />
      </View>
      <ScreenTitle align="center" title={title} message={message} />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
