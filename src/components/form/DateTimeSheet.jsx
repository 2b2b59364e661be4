import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlan } from '../../hooks/usePlan';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import { clampToRange } from './clampToRange';

const DEFAULT_TIME = '09:00';

function InlinePicker({ initialValue, onConfirm, ...pickerProps }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { DateTimePicker } = useServices();
  const [draftValue, setDraftValue] = useState(initialValue);

  return (
    <>
      <DateTimePicker {...pickerProps} theme={theme} value={draftValue} onChange={setDraftValue} />
      <Button label={t('common.actions.done')} onPress={() => onConfirm(draftValue)} />
    </>
  );
}

/**
 * Presents the platform's picker, for a field or a chip. With `mode` 'date', `value`, `min` and `max` are
 * 'YYYY-MM-DD'; with 'time', `value` is 'HH:mm'. Confirming calls `onChange(value)` and then `onClose`.
 */
export default function DateTimeSheet({
  isVisible,
  title,
  mode = 'date',
  value,
  min,
  max,
  onChange,
  onClose,
}) {
  const { DateTimePicker } = useServices();
  const today = usePlan((state) => state.today);
  const defaultValue = mode === 'date' ? today : DEFAULT_TIME;
  const initialValue = clampToRange(value || defaultValue, { min, max });
  const pickerProps = { label: title, mode, min, max };

  function confirmValue(selectedValue) {
    onChange(clampToRange(selectedValue, { min, max }));
    onClose();
  }

  if (DateTimePicker.isDialog) {
    return isVisible ? (
      <DateTimePicker {...pickerProps} value={initialValue} onChange={confirmValue} onDismiss={onClose} />
    ) : null;
  }
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <InlinePicker {...pickerProps} initialValue={initialValue} onConfirm={confirmValue} />
    </Sheet>
  );
}
