import { Circle, Path, Rect } from 'react-native-svg';

/** A bucket that holds two coins. */
export default function BucketsArtwork({ colors, gradient }) {
  return (
    <>
      <Path d="M111 106a64 66 0 0 1 128 0" stroke={colors.primaryOutline} strokeWidth={6} />
      <Circle cx={153} cy={92} r={27} fill={colors.partnerA} />
      <Circle cx={153} cy={92} r={17} stroke={colors.onHero} strokeWidth={3} opacity={0.6} />
      <Circle cx={196} cy={87} r={27} fill={colors.partnerB} />
      <Circle cx={196} cy={87} r={17} stroke={colors.onHero} strokeWidth={3} opacity={0.6} />
      <Path d="M106 112h138l-14 80a18 18 0 0 1-18 15h-74a18 18 0 0 1-18-15z" fill={gradient} />
      <Rect x={96} y={101} width={158} height={20} rx={10} fill={colors.illustrationEnd} />
      <Path d="M146 154h58" stroke={colors.onHero} strokeWidth={8} opacity={0.85} />
      <Path d="M159 171h32" stroke={colors.onHero} strokeWidth={8} opacity={0.35} />
    </>
  );
}
