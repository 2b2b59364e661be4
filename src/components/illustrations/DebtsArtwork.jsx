import { Path, Rect } from 'react-native-svg';

/** A stack of credit cards. */
export default function DebtsArtwork({ colors, gradient }) {
  return (
    <>
      <Rect
        x={88}
        y={66}
        width={156}
        height={100}
        rx={16}
        fill={colors.partnerA}
        transform="rotate(-14 166 116)"
      />
      <Rect
        x={110}
        y={68}
        width={156}
        height={100}
        rx={16}
        fill={colors.partnerB}
        transform="rotate(9 188 118)"
      />
      <Rect x={89} y={86} width={172} height={108} rx={16} fill={gradient} />
      <Rect x={107} y={106} width={28} height={20} rx={5} fill={colors.onHeroSecondary} />
      <Path d="M111 156h76" stroke={colors.onHero} strokeWidth={8} opacity={0.85} />
      <Path d="M111 172h40" stroke={colors.onHero} strokeWidth={8} opacity={0.35} />
    </>
  );
}
