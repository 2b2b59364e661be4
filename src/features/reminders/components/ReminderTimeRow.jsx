import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DateTimeSheet from '../../../components/form/DateTimeSheet';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { useFormat } from '../../../hooks/useFormat';
import { useReminderSettings } from '../../../hooks/useReminderSettings';

export default function ReminderTimeRow() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { time, setTime } = useReminderSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon={Clock} />}
        title={t('reminders.settings.time')}
        trailing={formatTime(time)}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimeSheet
        mode="time"
        isVisible={isPickerOpen}
        title={t('reminders.settings.time')}
        value={time}
        onChange={setTime}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
