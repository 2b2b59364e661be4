import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CheckIndicator from '../../../components/form/CheckIndicator';
import { spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

/** A single choice among the prompts of `topic`. `askedPromptIds` is a `Set` of those that were used before. */
export default function PromptOptions({ topic, selectedPromptId, askedPromptIds, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={t(topic.titleKey)} style={styles.options}>
      {topic.prompts.map(({ id, textKey }) => {
        const isSelected = id === selectedPromptId;
        return (
          <Card
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.option, { borderColor: isSelected ? colors.primary : colors.surface }]}
          >
            <View style={styles.text}>
              <AppText variant="label">{t(textKey)}</AppText>
              {askedPromptIds.has(id) && (
                <AppText variant="footnote" color="textSecondary">
                  {t('questions.composer.askedBefore')}
                </AppText>
              )}
            </View>
            <CheckIndicator isChecked={isSelected} />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderWidth: 2 },
  text: { flex: 1, gap: spacing.xxs },
});
