import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import SheetScreen from '../../../components/sheets/SheetScreen';

/** Replaces a sheet route whose record is not on this device. */
export default function UnavailableSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SheetScreen
      title={t('targets.missing.title')}
      footer={<Button label={t('targets.missing.action')} onPress={() => navigation.goBack()} />}
    >
      <AppText color="textSecondary">{t('targets.missing.message')}</AppText>
    </SheetScreen>
  );
}
