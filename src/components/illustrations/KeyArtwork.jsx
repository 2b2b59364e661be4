import { Circle, Path } from 'react-native-svg';

const KEY_PATH = 'M159 127a44 44 0 1 1 32 0v19l-7 7 7 8v7l-7 7 7 8v15l-13 14a4 4 0 0 1-6 0l-13-14z';

/** A key for each partner, behind the shared key. */
export default function KeyArtwork({ colors, gradient }) {
  return (
    <>
      <Path d={KEY_PATH} fill={colors.partnerA} transform="rotate(34 175 66)" />
      <Path d={KEY_PATH} fill={colors.partnerB} transform="rotate(-34 175 66)" />
      <Path d={KEY_PATH} fill={gradient} />
      <Circle cx={175} cy={72} r={13} fill={colors.onHeroSecondary} />
      <Path d="M171 136v56" stroke={colors.onHero} strokeWidth={4} opacity={0.35} />
    </>
  );
}
