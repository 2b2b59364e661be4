import { Circle, Path } from 'react-native-svg';

/** A check mark with confetti. */
export default function AllClearArtwork({ colors, gradient }) {
  return (
    <>
      <Circle cx={143} cy={110} r={48} fill={colors.partnerA} />
      <Circle cx={208} cy={141} r={48} fill={colors.partnerB} />
      <Circle cx={175} cy={125} r={61} fill={gradient} />
      <Path d="M149 127l18 18 35-38" stroke={colors.onHero} strokeWidth={11} />
      <Path d="M243 62l9-12M88 176l-12 7" stroke={colors.partnerA} strokeWidth={6} />
      <Path d="M102 52l-8-11M268 102l13-3" stroke={colors.partnerB} strokeWidth={6} />
      <Path
        d="M204 22q2 12 14 14q-12 2-14 14q-2-12-14-14q12-2 14-14zM126 190q2 9 11 11q-9 2-11 11q-2-9-11-11q9-2 11-11z"
        fill={colors.primary}
      />
    </>
  );
}
