import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { usePlan } from '../../../hooks/usePlan';
import { selectExportSources } from '../../../store/selectors/csvExport';

const TABLE_ICONS = {
  debts: CreditCard,
  buckets: Layers,
  paychecks: Wallet,
  assignments: ListChecks,
  payments: CircleCheck,
  balances: Landmark,
};

/** An item of `TABLES` with its row count. Unless it is empty, pressing it calls `onExport`. */
export default function TableRow({ table, onExport }) {
  const { t } = useTranslation();
  const rowCount = table.countRows(usePlan(selectExportSources));
  const hasRows = rowCount > 0;

  return (
    <ListRow
      leading={<IconTile icon={TABLE_ICONS[table.id]} tone={hasRows ? 'info' : 'neutral'} />}
      title={t(`csvExport.tables.${table.id}.title`)}
      subtitle={hasRows ? t('csvExport.rowCount', { count: rowCount }) : t('csvExport.noRows')}
      trailing={hasRows && <Icon icon={Download} color="primaryText" />}
      onPress={hasRows ? onExport : undefined}
    />
  );
}
