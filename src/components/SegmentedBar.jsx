import { StyleSheet, View } from 'react-native';

import { radius, size } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import GradientFill from './GradientFill';

const VARIANTS = {
  confirmed: { gradient: ['progressStart', 'progressEnd'] },
  assigned: { background: 'primaryContainer', border: 'primary', borderStyle: 'dashed' },
  skipped: { background: 'chartBaseline' },
  covered: { gradient: ['primary', 'primaryOutline'] },
  short: { background: 'warningContainer', border: 'warningOutline' },
  partnerA: { background: 'partnerA' },
  partnerB: { background: 'partnerB' },
  formerPartner: { background: 'formerPartner' },
  empty: { background: 'progressTrack' },
};
const EMPTY_SEGMENTS = [{ variant: 'empty', value: 1 }];

/**
 * Shows the parts of a total. `segments` is `[{ variant, value }]`, each with a different key of `VARIANTS`.
 * The bar is decorative, so state the values in text beside it.
 */
export default function SegmentedBar({ segments, height = size.progressBar }) {
  const { colors } = useTheme();
  const positiveSegments = segments.filter((segment) => segment.value > 0);
  const visibleSegments = positiveSegments.length > 0 ? positiveSegments : EMPTY_SEGMENTS;

  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {visibleSegments.map(({ variant, value }) => {
        const { gradient, background, border, borderStyle } = VARIANTS[variant];
        return (
          <View
            key={variant}
            style={[
              styles.segment,
              { flexGrow: value, minWidth: height, backgroundColor: colors[background] },
              border && { borderWidth: 1, borderColor: colors[border], borderStyle },
            ]}
          >
            {gradient && <GradientFill colorKeys={gradient} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flexBasis: 0, borderRadius: radius.full, overflow: 'hidden' },
});
