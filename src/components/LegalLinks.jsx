import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import Button from './Button';

export default function LegalLinks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <View style={styles.links}>
      <Button variant="text" size="small" label={t('legal.terms.link')} onPress={() => navigate('Terms')} />
      <Button
        variant="text"
        size="small"
        label={t('legal.privacy.link')}
        onPress={() => navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
});
