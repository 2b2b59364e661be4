import { useTranslation } from 'react-i18next';

import Switch from '../../../components/form/Switch';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { STALE_BALANCE_DAYS } from '../../../domain/debts/debtSummary';
import { DUE_SOON_LEAD_DAYS } from '../../../domain/reminders/reminders';
import { useReminderSettings } from '../../../hooks/useReminderSettings';
import { KIND_CONFIGS } from '../reminderKinds';

export default function ReminderKindRow({ kind }) {
  const { t } = useTranslation();
  const { isEnabled, disabledKinds, setKindEnabled } = useReminderSettings();
  const { icon, labelKey, hintKey } = KIND_CONFIGS[kind];
  const isKindEnabled = isEnabled && !disabledKinds.includes(kind);

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isKindEnabled ? 'info' : 'neutral'} />}
      title={t(labelKey)}
      subtitle={t(hintKey, { leadDayCount: DUE_SOON_LEAD_DAYS, staleDayCount: STALE_BALANCE_DAYS })}
      trailing={
        <Switch
          label={t(labelKey)}
          value={isKindEnabled}
          disabled={!isEnabled}
          onChange={(value) => setKindEnabled(kind, value)}
        />
      }
    />
  );
}
