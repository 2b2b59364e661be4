import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import ProBadge from '../../../components/pro/ProBadge';
import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectPartner } from '../../../store/selectors/members';

/** The entry to the Pro `feature` at `routeName`. `badge` is an optional element. */
export default function FeatureRow({ feature, routeName, icon, title, hint, badge }) {
  const navigation = useNavigation();
  const { isFeatureLocked, openProRoute } = useProAccess();
  const partner = usePlan(selectPartner);
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  // With less room, a badge beside the title would break the title within a word.
  const isBadgeInline = !isNarrowWindow && !isLargeText;

  // Without a partner, the feature's own screen explains it and offers the invite instead of the Paywall.
  function openFeature() {
    if (partner) openProRoute(feature, routeName);
    else navigation.navigate(routeName);
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={
        <View style={styles.subtitle}>
          <AppText variant="footnote" color="textSecondary">
            {hint}
          </AppText>
          {!isBadgeInline && badge}
        </View>
      }
      trailing={isFeatureLocked(feature) ? <ProBadge /> : isBadgeInline && badge}
      hasChevron
      onPress={openFeature}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { alignItems: 'flex-start', gap: spacing.xs },
});
