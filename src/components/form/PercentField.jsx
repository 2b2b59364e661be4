import { useKeypadProps } from '../../hooks/useKeypadProps';
import AppText from '../AppText';
import TextField from './TextField';

/** A percentage field. Its value is text: start from `formatPercentInput` and parse with `fields.apr()`. */
export default function PercentField(textFieldProps) {
  const keypadProps = useKeypadProps(textFieldProps.returnKeyType);
  const percentSign = (
    <AppText color="textSecondary" aria-hidden>
      %
    </AppText>
  );
  return <TextField inputMode="decimal" trailing={percentSign} {...keypadProps} {...textFieldProps} />;
}
