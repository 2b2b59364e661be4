import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../../components/IconTile';
import Section from '../../../../components/layout/Section';
import ListRow from '../../../../components/lists/ListRow';
import RowGroup from '../../../../components/lists/RowGroup';
import { usePlan } from '../../../../hooks/usePlan';
import { selectBuckets } from '../../../../store/selectors/buckets';
import { selectCurrentMember } from '../../../../store/selectors/members';

/** Setup that improves the first plan but that the planner does not require. */
export default function OptionalSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPaySchedule = Boolean(usePlan(selectCurrentMember)?.paySchedule);
  const billCount = usePlan(selectBuckets).filter((bucket) => bucket.kind === 'bill').length;
  const doneTile = <IconTile icon={Check} tone="success" />;

  return (
    <Section title={t('home.checklist.optional')}>
      <RowGroup>
        <ListRow
          leading={hasPaySchedule ? doneTile : <IconTile icon={CalendarPlus} />}
          title={t('home.schedule.add')}
          subtitle={hasPaySchedule ? t('home.schedule.done') : t('home.schedule.hint')}
          hasChevron
          onPress={() => navigation.navigate('PaySchedule')}
        />
        <ListRow
          leading={billCount > 0 ? doneTile : <IconTile icon={Receipt} />}
          title={t('home.checklist.bills.title')}
          subtitle={
            billCount > 0
              ? t('home.checklist.bills.done', { count: billCount })
              : t('home.checklist.bills.hint')
          }
          hasChevron
          onPress={() => navigation.navigate('BucketEditor', { kind: 'bill' })}
        />
      </RowGroup>
    </Section>
  );
}
