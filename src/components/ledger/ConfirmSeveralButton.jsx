import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import Button from '../Button';

/** Opens the sheet that confirms the open lines of `paycheckId`, or of every paycheck without it. */
export default function ConfirmSeveralButton({ paycheckId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('ledger.confirmSeveral')}
      icon={CheckCheck}
      variant="secondary"
      size="pill"
      onPress={() => navigation.navigate('ConfirmSeveral', { paycheckId })}
    />
  );
}
