import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimit, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import IconButton from '../IconButton';
import TextSlot from '../TextSlot';

/** The handle, title and close button of a `SheetPanel`. */
export default function SheetHeader({ title, subtitle, leading, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.header}>
      <View style={[styles.handle, { backgroundColor: colors.progressTrack }]} />
      <View style={styles.titleRow}>
        {leading}
        <View style={styles.titles}>
          <TextSlot
            role="heading"
            variant="subheading"
            maxLineCount={3}
            maxFontSizeMultiplier={fontScaleLimit.title}
          >
            {title}
          </TextSlot>
          <TextSlot variant="footnote" color="textSecondary" maxFontSizeMultiplier={fontScaleLimit.title}>
            {subtitle}
          </TextSlot>
        </View>
        <IconButton icon={X} label={t('common.actions.close')} variant="muted" onPress={() => onClose()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingHorizontal: spacing.screenHorizontal, paddingVertical: spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: radius.full },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
});
