import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import AppText from './AppText';
import HeroCard from './HeroCard';

/** A `HeroCard` of text alone: the headline `title` between a small `caption` and a sentence, `message`. */
export default function HeadlineCard({ caption, title, message }) {
  return (
    <HeroCard style={styles.card}>
      <AppText variant="footnote" color="onHeroSecondary">
        {caption}
      </AppText>
      <AppText role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText variant="bodySmall" color="onHeroSecondary">
        {message}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
