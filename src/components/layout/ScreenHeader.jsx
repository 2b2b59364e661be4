import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimit, size, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import IconButton from '../IconButton';
import TextSlot from '../TextSlot';

/**
 * The top bar of a pushed screen. `leading` is 'back', 'close' (flows) or 'none'; its button calls `onBack`,
 * or goes back by default. `title` and `trailing` take a string or an element.
 */
export default function ScreenHeader({ title, leading = 'back', onBack, trailing }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const isLargeText = useIsLargeText();
  // The leading side matches the trailing side's width to centre the title, unless large text needs the room.
  const [trailingWidth, setTrailingWidth] = useState(size.iconButton);
  const goBack = () => (onBack ? onBack() : navigation.goBack());

  return (
    <View style={styles.header}>
      <View style={{ width: title && !isLargeText ? trailingWidth : size.iconButton }}>
        {leading === 'back' && (
          <IconButton icon={ChevronLeft} label={t('common.actions.back')} onPress={goBack} />
        )}
        {leading === 'close' && <IconButton icon={X} label={t('common.actions.close')} onPress={goBack} />}
      </View>
      <View style={styles.title}>
        <TextSlot
          role="heading"
          variant="subheading"
          align="center"
          maxLineCount={2}
          maxFontSizeMultiplier={fontScaleLimit.title}
        >
          {title}
        </TextSlot>
      </View>
      <View onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)} style={styles.trailing}>
        <TextSlot variant="footnote" color="textSecondary" maxFontSizeMultiplier={fontScaleLimit.title}>
          {trailing}
        </TextSlot>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.header,
    paddingHorizontal: spacing.screenHorizontal,
  },
  title: { flex: 1, alignItems: 'center' },
  trailing: {
    minWidth: size.iconButton,
    maxWidth: '80%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
