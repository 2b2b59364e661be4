import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import Logo from '../../../components/Logo';
import { fontScaleLimit, radius, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { listBenefits } from '../benefits';

/** The name and benefits of Pro, led by the `feature` that opened the Paywall. */
export default function PaywallHero({ feature, hasLogo }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.hero}>
      <View style={styles.heading}>
        {hasLogo && (
          <View style={styles.logo}>
            <Logo size={56} />
          </View>
        )}
        <AppText
          role="heading"
          variant="title"
          color="onHero"
          align="center"
          maxFontSizeMultiplier={fontScaleLimit.title}
        >
          {t('subscription.productName')}
        </AppText>
        <AppText variant="bodySmall" color="onHeroSecondary" align="center">
          {t('subscription.tagline')}
        </AppText>
      </View>
      <View role="list" style={styles.benefits}>
        {listBenefits(t, feature).map(({ id, icon, title, detail, isHighlighted }) => (
          <View
            key={id}
            accessible
            role="listitem"
            style={[styles.benefit, isHighlighted && { backgroundColor: colors.heroOverlay }]}
          >
            <IconTile icon={icon} tone="onHero" />
            <View style={styles.benefitText}>
              <AppText variant="label" color="onHero">
                {title}
              </AppText>
              <AppText variant="footnote" color="onHeroSecondary">
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screenHorizontal,
    paddingBottom: spacing.md,
  },
  heading: { alignItems: 'center', gap: spacing.xs },
  logo: { marginBottom: spacing.sm },
  benefits: { flexGrow: 1, justifyContent: 'center' },
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  benefitText: { flex: 1 },
});
