import { Circle, Path, Rect } from 'react-native-svg';

/** A padlock whose shackle has both partners' colours. */
export default function LockArtwork({ colors, gradient }) {
  return (
    <>
      <Path d="M139 112v-26a36 36 0 0 1 36-36" stroke={colors.partnerA} strokeWidth={20} />
      <Path d="M211 112v-26a36 36 0 0 0-30-35.5" stroke={colors.partnerB} strokeWidth={20} />
      <Rect x={107} y={102} width={136} height={104} rx={24} fill={gradient} />
      <Circle cx={175} cy={145} r={14} fill={colors.onHeroSecondary} />
      <Path d="M175 152v21" stroke={colors.onHeroSecondary} strokeWidth={11} />
    </>
  );
}
