import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import LabelledGraphic from '../../../../components/LabelledGraphic';
import StatusIcon from '../../../../components/ledger/StatusIcon';
import ListRow from '../../../../components/lists/ListRow';
import { radius, spacing } from '../../../../constants/theme';
import { useTheme } from '../../../../hooks/useTheme';

const MARK_SIZE = 26;

function StepNumber({ number, isCurrent }) {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.number, { backgroundColor: isCurrent ? colors.primary : colors.surfaceMuted }]}
    >
      <AppText
        variant="footnoteStrong"
        color={isCurrent ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {number}
      </AppText>
    </View>
  );
}

/**
 * One step. The current step shows `button` (`{ label, icon }`), a later one is a link, and a done one shows
 * `doneTrailing`.
 */
export default function ChecklistRow({ status, number, title, subtitle, button, doneTrailing, onPress }) {
  const { t } = useTranslation();
  const rowProps = { title, subtitle, style: styles.row };

  if (status === 'done') {
    return (
      <ListRow
        {...rowProps}
        leading={
          <LabelledGraphic accessible label={t('home.checklist.done')}>
            <StatusIcon status="confirmed" size={MARK_SIZE} />
          </LabelledGraphic>
        }
        trailing={doneTrailing}
      />
    );
  }
  if (status === 'later') {
    return <ListRow {...rowProps} leading={<StepNumber number={number} />} hasChevron onPress={onPress} />;
  }
  return (
    <ListRow {...rowProps} leading={<StepNumber number={number} isCurrent />}>
      <Button {...button} onPress={onPress} style={styles.button} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 70 },
  number: {
    width: MARK_SIZE,
    minHeight: MARK_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: { marginVertical: spacing.xs },
});
