import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import Card from './Card';
import GradientFill from './GradientFill';

// Concentric zeros around a point near the card's top right corner.
const RINGS = [
  { width: 84, height: 130, top: -50, right: -14, opacity: 0.09 },
  { width: 148, height: 194, top: -82, right: -46, opacity: 0.06 },
  { width: 212, height: 258, top: -114, right: -78, opacity: 0.035 },
];

/** The gradient `Card`, at most one a screen. Its text uses the colours 'onHero' and 'onHeroSecondary'. */
export default function HeroCard({ style, children, ...cardProps }) {
  const { colors } = useTheme();

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <GradientFill colorKeys={['heroStart', 'heroEnd']} isDiagonal />
      {RINGS.map((ring) => (
        <View key={ring.width} style={[styles.ring, ring, { borderColor: colors.onHero }]} />
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, overflow: 'hidden' },
  ring: { position: 'absolute', borderWidth: 16, borderRadius: radius.full },
});
