import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import OperatorContact from '../../../components/OperatorContact';
import { spacing } from '../../../constants/theme';

/** `sections` is a list of `{ title, body }`. */
export default function LegalDocument({ icon, title, summary, sections }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={title} />} contentStyle={styles.content}>
      <Card style={styles.summary}>
        <IconTile icon={icon} />
        <AppText>{summary}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('legal.updated')}
        </AppText>
      </Card>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <AppText role="heading" variant="subheading">
            {section.title}
          </AppText>
          <AppText selectable variant="bodySmall" color="textSecondary">
            {section.body}
          </AppText>
        </View>
      ))}
      <OperatorContact />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
  summary: { gap: spacing.md },
  section: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
