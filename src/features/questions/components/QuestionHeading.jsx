import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import { fontScaleLimit, spacing } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useQuestionText } from '../../../hooks/useQuestionText';

// In characters. A longer question in the title size would push the answers off the screen.
const MAX_TITLE_LENGTH = 90;

/** The question as a screen's headline, below `badge` or, while it has an unsent edit, "Not synced". */
export default function QuestionHeading({ question, badge }) {
  const getQuestionText = useQuestionText();
  const isNarrowWindow = useIsNarrowWindow();
  const text = getQuestionText(question);
  const variant = isNarrowWindow || text.length > MAX_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <View style={styles.heading}>
      {question.isPending ? <NotSyncedBadge isImmediate /> : badge}
      <AppText
        role="heading"
        variant={variant}
        align="center"
        maxFontSizeMultiplier={fontScaleLimit.title}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
