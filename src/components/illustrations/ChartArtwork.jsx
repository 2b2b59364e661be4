import { Circle, Path, Rect } from 'react-native-svg';

/** A chart of two balances that fall to zero. */
export default function ChartArtwork({ colors, gradient }) {
  return (
    <>
      <Rect
        x={96}
        y={58}
        width={164}
        height={116}
        rx={18}
        fill={colors.illustrationAccent}
        transform="rotate(8 178 116)"
      />
      <Rect x={85} y={70} width={180} height={126} rx={18} fill={gradient} />
      <Path d="M105 98h140M105 135h140M105 172h140" stroke={colors.onHero} strokeWidth={2} opacity={0.18} />
      <Path d="M107 98c52 2 100 26 134 74" stroke={colors.partnerB} strokeWidth={6} />
      <Path d="M107 98c36 10 64 34 86 74" stroke={colors.partnerA} strokeWidth={6} />
      <Circle cx={241} cy={172} r={7} fill={colors.onHero} stroke={colors.partnerB} strokeWidth={4} />
      <Circle cx={193} cy={172} r={7} fill={colors.onHero} stroke={colors.partnerA} strokeWidth={4} />
    </>
  );
}
