import { Circle, Path } from 'react-native-svg';

/** Each partner's speech bubble, with a heart between them. */
export default function ConversationArtwork({ colors, gradient }) {
  return (
    <>
      <Path
        d="M96 48h96a22 22 0 0 1 22 22v32a22 22 0 0 1-22 22h-82l-20 17a3 3 0 0 1-5-2v-18a22 22 0 0 1-11-19v-32a22 22 0 0 1 22-22z"
        fill={colors.partnerA}
      />
      <Path d="M100 76h84M100 95h48" stroke={colors.onHero} strokeWidth={8} opacity={0.9} />
      <Path
        d="M254 116h-96a22 22 0 0 0-22 22v32a22 22 0 0 0 22 22h82l20 17a3 3 0 0 0 5-2v-18a22 22 0 0 0 11-19v-32a22 22 0 0 0-22-22z"
        fill={colors.partnerB}
      />
      <Path d="M162 149h88M162 168h52" stroke={colors.onHero} strokeWidth={8} opacity={0.9} />
      <Circle cx={224} cy={100} r={31} fill={gradient} />
      <Path d="M224 115l-13-13a8.5 8.5 0 0 1 13-11a8.5 8.5 0 0 1 13 11z" fill={colors.onHero} />
    </>
  );
}
