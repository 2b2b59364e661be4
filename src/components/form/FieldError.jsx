import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import Icon from '../Icon';
import LineMarker from '../LineMarker';

/** Shows a validation `message`, and announces it after the optional `fieldLabel`. Renders nothing without one. */
export default function FieldError({ message, fieldLabel }) {
  const { t } = useTranslation();
  useAnnouncement(
    message && fieldLabel ? t('forms.fields.labelWithValue', { label: fieldLabel, value: message }) : message,
  );

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <LineMarker textVariant="footnote">
        <Icon icon={CircleAlert} color="error" size={size.iconSmall} />
      </LineMarker>
      <AppText variant="footnote" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  message: { flexShrink: 1 },
});
