import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '../../hooks/usePreferences';
import { playSelectionHaptic } from '../../services/haptics';
import IconButton from '../IconButton';

/** Masks or reveals every amount on this device. */
export default function HideAmountsButton() {
  const { t } = useTranslation();
  const areAmountsHidden = usePreferences((state) => state.areAmountsHidden);
  const updatePreferences = usePreferences((state) => state.updatePreferences);

  function toggleAmounts() {
    playSelectionHaptic();
    updatePreferences({ areAmountsHidden: !areAmountsHidden });
  }

  return (
    <IconButton
      icon={areAmountsHidden ? EyeOff : Eye}
      label={areAmountsHidden ? t('common.amounts.show') : t('common.amounts.hide')}
      onPress={toggleAmounts}
    />
  );
}
