import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { size, spacing } from '../../constants/theme';
import ListRow from '../lists/ListRow';
import RowGroup from '../lists/RowGroup';
import Skeleton from './Skeleton';

/** The loading state of a `RowGroup`, read as "Loading" by screen readers. */
export default function SkeletonRows({ rowCount = 3 }) {
  const { t } = useTranslation();

  return (
    <RowGroup accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <ListRow
          key={index}
          leading={<Skeleton width={size.iconTile} height={size.iconTile} />}
          title={<Skeleton width="62%" height={12} style={styles.line} />}
          subtitle={<Skeleton width="38%" height={10} style={styles.line} />}
          trailing={<Skeleton width={56} />}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { marginVertical: spacing.xs },
});
