import { View } from 'react-native';

import { useTextController } from '../../hooks/useTextController';
import AppText from '../AppText';
import TextSlot from '../TextSlot';
import HeroAmountInput from './HeroAmountInput';

/** A `HeroAmountInput` bound to a form, with `label` above and its error, or else `hint`, below. */
export default function HeroAmountField({ control, name, label, hint, ...textInputProps }) {
  const { inputProps, error } = useTextController({ control, name });

  return (
    <View>
      <AppText variant="footnote" color="textSecondary" align="center">
        {label}
      </AppText>
      <HeroAmountInput label={label} error={error} {...inputProps} {...textInputProps} />
      <TextSlot variant="footnote" color="textSecondary" align="center">
        {!error && hint}
      </TextSlot>
    </View>
  );
}
