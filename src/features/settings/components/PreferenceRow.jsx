import { useState } from 'react';

import OptionSheet from '../../../components/form/OptionSheet';
import { usePreferences } from '../../../hooks/usePreferences';
import SettingsRow from './SettingsRow';

/** Shows the device preference `preferenceKey`, and opens an `OptionSheet` of `options` to change it. */
export default function PreferenceRow({ preferenceKey, icon, title, options }) {
  const value = usePreferences((state) => state[preferenceKey]);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SettingsRow
        hasChevron
        icon={icon}
        title={title}
        trailing={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onChange={(newValue) => updatePreferences({ [preferenceKey]: newValue })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
