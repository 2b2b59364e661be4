import { Circle, Path } from 'react-native-svg';

/** A cloud that stands for the server. */
export default function CloudArtwork({ colors, gradient }) {
  return (
    <>
      <Circle cx={118} cy={112} r={34} fill={colors.partnerA} />
      <Circle cx={222} cy={92} r={38} fill={colors.partnerB} />
      <Path d="M120 186a35 35 0 0 1-2-70a52 52 0 0 1 102-8a39 39 0 1 1 8 78z" fill={gradient} />
      <Circle cx={149} cy={144} r={7} fill={colors.onHero} opacity={0.9} />
      <Circle cx={174} cy={144} r={7} fill={colors.onHero} opacity={0.6} />
      <Circle cx={199} cy={144} r={7} fill={colors.onHero} opacity={0.3} />
    </>
  );
}
