import CreditCard from 'lucide-react-native/icons/credit-card';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import IconTile from '../components/IconTile';
import ListRow from '../components/lists/ListRow';
import RowGroup from '../components/lists/RowGroup';
import SheetScreen from '../components/sheets/SheetScreen';

export default function AddMenuScreen({ navigation }) {
  const { t } = useTranslation();
  const items = [
    {
      routeName: 'PaycheckPlanner',
      icon: Wallet,
      title: t('navigation.addMenu.paycheck'),
      subtitle: t('navigation.addMenu.paycheckHint'),
    },
    {
      routeName: 'DebtEditor',
      icon: CreditCard,
      title: t('navigation.addMenu.debt'),
      subtitle: t('navigation.addMenu.debtHint'),
    },
    {
      routeName: 'BucketEditor',
      icon: Layers,
      title: t('navigation.addMenu.bucket'),
      subtitle: t('navigation.addMenu.bucketHint'),
    },
    {
      routeName: 'NextMoveEditor',
      icon: ListChecks,
      title: t('navigation.addMenu.nextMove'),
      subtitle: t('navigation.addMenu.nextMoveHint'),
    },
  ];

  return (
    <SheetScreen title={t('navigation.addMenu.title')}>
      <RowGroup variant="plain">
        {items.map(({ routeName, icon, title, subtitle }) => (
          <ListRow
            key={routeName}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={subtitle}
            hasChevron
            onPress={() => navigation.replace(routeName)}
          />
        ))}
      </RowGroup>
    </SheetScreen>
  );
}
