import { StyleSheet } from 'react-native';

import { fontScaleLimit, spacing } from '../constants/theme';
import AppText from './AppText';
import HeroCard from './HeroCard';
import TextSlot from './TextSlot';

/** A `HeroCard` with the headline `title` between `caption` (text or an element) and a sentence, `message`. */
export default function HeadlineCard({ caption, title, message, children }) {
  return (
    <HeroCard style={styles.card}>
      <TextSlot variant="footnote" color="onHeroSecondary">
        {caption}
      </TextSlot>
      <AppText role="heading" variant="title" color="onHero" maxFontSizeMultiplier={fontScaleLimit.title}>
        {title}
      </AppText>
      <AppText variant="bodySmall" color="onHeroSecondary">
        {message}
      </AppText>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
