import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../AppText';
import EmptyState from '../feedback/EmptyState';
import ListScreen from '../layout/ListScreen';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';

/** Lists archived debts or buckets. `renderRow(target)` returns an `ArchivedRow`. */
export default function ArchiveScreen({ title, description, targets, renderRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const header = <ScreenHeader title={title} />;

  if (targets.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="allClear"
          title={t('targets.archive.emptyTitle')}
          message={t('targets.archive.emptyMessage')}
          action={{ label: t('common.actions.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <ListScreen
      header={header}
      ListHeaderComponent={
        <AppText variant="bodySmall" color="textSecondary">
          {description}
        </AppText>
      }
      data={targets}
      renderRow={renderRow}
    />
  );
}
