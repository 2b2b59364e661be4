import Constants from 'expo-constants';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import AppText from './AppText';
import Icon from './Icon';
import ExternalLinkRow from './lists/ExternalLinkRow';
import RowGroup from './lists/RowGroup';

/** A link that starts an e-mail to support, above the name and postal address of the service's operator. */
export default function OperatorContact() {
  const { t } = useTranslation();
  const { name, address, supportEmail } = useServices().operator;
  const subject = t('legal.contact.emailSubject', { version: Constants.expoConfig.version });

  return (
    <View style={styles.container}>
      <RowGroup>
        <ExternalLinkRow
          url={`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`}
          failureMessage={t('legal.contact.noEmailApp', { supportEmail })}
          leading={<Icon icon={Mail} color="primaryText" />}
          title={t('legal.contact.support')}
          subtitle={supportEmail}
        />
      </RowGroup>
      <AppText selectable variant="footnote" color="textSecondary" align="center">
        {t('legal.contact.operator', { name, address })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
});
