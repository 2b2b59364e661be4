import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Field from './Field';
import InputFrame from './InputFrame';

/**
 * The base of the fields that open a sheet. `formatValue(value)` returns the text to show, or nothing for
 * the `placeholder`; `formatDetail(value)` optionally returns secondary text. `renderSheet` receives
 * `{ isVisible, title, value, onChange, onClose }`.
 */
export default function PickerField({
  control,
  name,
  label,
  hint,
  icon,
  placeholder,
  formatValue,
  formatDetail,
  renderSheet,
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const error = fieldState.error?.message;
  const valueText = formatValue(field.value);
  const detailText = formatDetail?.(field.value);
  const spokenValue = [valueText || placeholder, detailText].filter(Boolean).join(' ');

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function changeValue(value) {
    field.onChange(value);
    // Marks the field as touched, which validates it.
    field.onBlur();
  }

  return (
    <>
      <Field label={label} hint={hint} error={error}>
        <Touchable
          aria-label={t('forms.fields.labelWithValue', { label, value: spokenValue })}
          accessibilityHint={error ?? hint}
          aria-expanded={isOpen}
          disabled={field.disabled}
          onPress={openSheet}
        >
          <InputFrame icon={icon} isFocused={isOpen} hasError={Boolean(error)}>
            <AppText color={valueText ? 'textPrimary' : 'textSecondary'} style={styles.value}>
              {valueText || placeholder}
            </AppText>
            {detailText ? <AppText color="textSecondary">{detailText}</AppText> : null}
            <Icon icon={ChevronDown} color="textSecondary" size={18} />
          </InputFrame>
        </Touchable>
      </Field>
      {renderSheet({
        isVisible: isOpen,
        title: label,
        value: field.value,
        onChange: changeValue,
        onClose: () => setIsOpen(false),
      })}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
