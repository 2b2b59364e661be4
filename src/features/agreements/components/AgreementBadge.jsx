import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import { STATUS_BADGES } from '../agreementLabels';

/** The status of `agreement`, which is settled only once the server has it. */
export default function AgreementBadge({ agreement }) {
  const { t } = useTranslation();
  if (agreement.isPending) return <NotSyncedBadge isImmediate />;

  const { labelKey, tone } = STATUS_BADGES[agreement.status];
  return <Badge label={t(labelKey)} tone={tone} />;
}
