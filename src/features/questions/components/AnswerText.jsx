import CloudOff from 'lucide-react-native/icons/cloud-off';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import AppText from '../../../components/AppText';
import Skeleton from '../../../components/feedback/Skeleton';
import { motion, spacing } from '../../../constants/theme';
import { usePlan } from '../../../hooks/usePlan';
import AnswerNotice from './AnswerNotice';

/** Fades in an answer. `text` is `undefined` while it loads, and `null` if its author's account was deleted. */
export default function AnswerText({ text }) {
  const { t } = useTranslation();
  const isOnline = usePlan((state) => state.syncState.isOnline);

  if (text === null) return <AnswerNotice icon={User} message={t('questions.answer.removed')} />;
  if (text === undefined) {
    if (!isOnline) return <AnswerNotice icon={CloudOff} message={t('questions.answer.offline')} />;
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
        <Skeleton />
        <Skeleton width="62%" />
      </View>
    );
  }
  return (
    <Animated.View entering={FadeInDown.duration(motion.durationMs.progress)}>
      <AppText selectable>{text}</AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingVertical: spacing.xs },
});
