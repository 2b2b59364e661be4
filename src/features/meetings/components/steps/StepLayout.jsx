import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import ListScreen from '../../../../components/layout/ListScreen';
import ScreenHeader from '../../../../components/layout/ScreenHeader';
import AvatarPair from '../../../../components/members/AvatarPair';
import StepIndicator from '../../../../components/StepIndicator';
import { size, spacing } from '../../../../constants/theme';
import { MEETING_STEPS } from '../../../../domain/meetings/meetings';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import ConversationPrompt from '../ConversationPrompt';

/**
 * The frame of the current step of `flow` (see `useMeetingFlow`). `intro` goes above the rows, which
 * `data` and `renderRow` supply as for `ListScreen`; `children` and `prompt` go below them.
 */
export default function StepLayout({
  flow,
  name,
  intro,
  prompt,
  forwardLabel,
  data = [],
  renderRow,
  children,
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const position = { step: flow.stepIndex + 1, stepCount: MEETING_STEPS.length };
  const overline = t('meetings.flow.overline', { ...position, name });
  useAnnouncement(overline);

  const header = (
    <>
      <ScreenHeader
        leading="close"
        title={t('meetings.title')}
        trailing={<AvatarPair size={size.avatarMedium} ringColor="background" />}
      />
      <View style={styles.progress}>
        <StepIndicator {...position} />
      </View>
    </>
  );
  const footer = (
    <>
      <ErrorBanner error={flow.error} />
      <View style={[styles.buttons, !isLargeText && styles.row]}>
        {flow.stepIndex > 0 && (
          <Button
            variant="secondary"
            label={t('common.actions.back')}
            onPress={flow.goBack}
            style={styles.backButton}
          />
        )}
        <Button
          label={forwardLabel}
          isLoading={flow.isSaving}
          onPress={flow.goForward}
          style={!isLargeText && styles.forwardButton}
        />
      </View>
    </>
  );
  const listHeader = (
    <View style={styles.intro}>
      <AppText variant="footnoteStrong" color="primaryText">
        {overline}
      </AppText>
      {intro}
    </View>
  );
  const listFooter = (
    <>
      {children}
      <ConversationPrompt prompt={prompt} />
    </>
  );

  return (
    <ListScreen
      header={header}
      footer={footer}
      data={data}
      renderRow={renderRow}
      ListHeaderComponent={listHeader}
      ListFooterComponent={listFooter}
      ListHeaderComponentStyle={data.length > 0 && styles.introAboveRows}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingHorizontal: spacing.screenHorizontal,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  intro: { gap: spacing.sm, paddingTop: spacing.xs },
  introAboveRows: { paddingBottom: spacing.lg },
  buttons: { gap: spacing.md },
  row: { flexDirection: 'row' },
  backButton: { minWidth: '30%' },
  forwardButton: { flex: 1 },
});
