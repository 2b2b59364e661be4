import { useTranslation } from 'react-i18next';

import AppText from '../AppText';

const STATUSES = {
  assigned: { labelKey: 'common.statuses.assigned', color: 'primaryText' },
  confirmed: { labelKey: 'common.statuses.confirmed', color: 'success' },
  partial: { labelKey: 'common.statuses.partial', color: 'primaryText' },
  skipped: { labelKey: 'common.statuses.skipped', color: 'textSecondary' },
};

/** The word for `status` in its colour. In a row it goes below the amount. */
export default function StatusLabel({ status }) {
  const { t } = useTranslation();
  const { labelKey, color } = STATUSES[status];

  return (
    <AppText variant="caption" color={color}>
      {t(labelKey)}
    </AppText>
  );
}
