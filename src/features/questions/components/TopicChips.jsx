import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import { PROMPT_TOPICS } from '../../../constants/questionPrompts';
import { spacing } from '../../../constants/theme';

/** Chooses one of `PROMPT_TOPICS`, or `null` for a question in the user's own words. */
export default function TopicChips({ selectedTopic, onSelect }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('questions.composer.topics')} style={styles.chips}>
      {PROMPT_TOPICS.map((topic) => (
        <Chip
          key={topic.id}
          label={t(topic.titleKey)}
          isSelected={topic === selectedTopic}
          onPress={() => onSelect(topic)}
        />
      ))}
      <Chip
        icon={PencilLine}
        label={t('questions.composer.writeOwn')}
        isSelected={selectedTopic === null}
        onPress={() => onSelect(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
