import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Skeleton from '../../../components/feedback/Skeleton';
import { radius, size, spacing } from '../../../constants/theme';
import { INVITE_CODE_LENGTH } from '../../../domain/inviteCode';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTheme } from '../../../hooks/useTheme';

/** One tile per character of `code`, which screen readers spell out. Without a `code` the tiles pulse. */
export default function CodeTiles({ code, color }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = code
    ? t('household.code.spelledOut', { characters: [...code].join(' ') })
    : t('common.loading');
  useAnnouncement(code && label);

  return (
    <View accessible role="img" aria-label={label} style={styles.tiles}>
      {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.tile,
            index === INVITE_CODE_LENGTH / 2 && styles.groupStart,
            { backgroundColor: colors.background },
          ]}
        >
          {code ? (
            <AppText variant="title" color={color} maxFontSizeMultiplier={1.2}>
              {code[index]}
            </AppText>
          ) : (
            <Skeleton width={size.iconSmall} height={size.icon} borderRadius={spacing.xs} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  groupStart: { marginLeft: spacing.sm },
});
