import { Circle, G, Path, Rect } from 'react-native-svg';

/** A wallet with two banknotes. */
export default function PaychecksArtwork({ colors, gradient }) {
  return (
    <>
      <Rect
        x={96}
        y={58}
        width={128}
        height={76}
        rx={10}
        fill={colors.partnerA}
        transform="rotate(-16 160 96)"
      />
      <G transform="rotate(9 186 100)">
        <Rect x={122} y={62} width={128} height={76} rx={10} fill={colors.partnerB} />
        <Circle cx={186} cy={96} r={18} stroke={colors.onHero} strokeWidth={4} opacity={0.7} />
        <Path d="M137 77h10M225 77h10" stroke={colors.onHero} strokeWidth={4} opacity={0.7} />
      </G>
      <Rect x={89} y={98} width={168} height={104} rx={18} fill={gradient} />
      <Path
        d="M226 120h32a7 7 0 0 1 7 7v20a7 7 0 0 1-7 7h-32a17 17 0 0 1 0-34z"
        fill={colors.illustrationAccent}
      />
      <Circle cx={227} cy={137} r={6} fill={colors.illustrationStart} />
      <Path d="M111 164h64" stroke={colors.onHero} strokeWidth={8} opacity={0.85} />
      <Path d="M111 180h34" stroke={colors.onHero} strokeWidth={8} opacity={0.35} />
    </>
  );
}
