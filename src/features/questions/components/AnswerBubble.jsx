import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/members/Avatar';
import { fontScaleLimit, radius, size, spacing } from '../../../constants/theme';
import { getLocalDate } from '../../../domain/localTime';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useMemberName } from '../../../hooks/useMemberName';
import { useTheme } from '../../../hooks/useTheme';

/** The speech bubble of `memberId`, on the same side on both phones. It is dashed until they have answered. */
export default function AnswerBubble({ question, memberId, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const { colorKey } = useMember(memberId);
  const getMemberName = useMemberName();
  const answer = question.answers.find((candidate) => candidate.memberId === memberId);
  const isLeft = question.memberIds[0] === memberId;

  return (
    <View style={styles.container}>
      <View accessible style={[styles.author, !isLeft && styles.rightAuthor]}>
        <Avatar memberId={memberId} size={size.avatarMedium} />
        <AppText variant="label" maxLineCount={1} style={styles.name}>
          {getMemberName(memberId)}
        </AppText>
        {answer && (
          <AppText
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={fontScaleLimit.regular}
            style={styles.date}
          >
            {t('questions.answer.answeredOn', {
              date: formatDate(getLocalDate(answer.answeredAt)),
            })}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.bubble,
          isLeft ? styles.leftBubble : styles.rightBubble,
          answer ? { backgroundColor: colors.surface } : styles.emptyBubble,
          { borderColor: colors[colorKey] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.xs },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rightAuthor: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1 },
  date: { flexShrink: 0 },
  bubble: {
    borderWidth: 1,
    borderRadius: radius.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  leftBubble: { marginRight: spacing.xxl, borderTopLeftRadius: spacing.xs },
  rightBubble: { marginLeft: spacing.xxl, borderTopRightRadius: spacing.xs },
  emptyBubble: { borderStyle: 'dashed' },
});
