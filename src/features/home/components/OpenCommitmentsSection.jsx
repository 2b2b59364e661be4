import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import Icon from '../../../components/Icon';
import LabelledGraphic from '../../../components/LabelledGraphic';
import Section from '../../../components/layout/Section';
import CommitmentRow from '../../../components/ledger/CommitmentRow';
import { LEDGER_ICON_SIZE } from '../../../components/ledger/LedgerRow';
import StatusIcon from '../../../components/ledger/StatusIcon';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Touchable from '../../../components/Touchable';
import { size, spacing } from '../../../constants/theme';
import { listPreviewCommitments } from '../../../domain/home/commitmentGroups';
import { usePlan } from '../../../hooks/usePlan';
import { selectOpenCommitments, selectOpenTotal } from '../../../store/selectors/commitments';

function TotalLink({ onPress }) {
  const { t } = useTranslation();
  const openTotal = usePlan(selectOpenTotal);

  return (
    <Touchable onPress={onPress} style={styles.totalLink}>
      <Amount amount={openTotal} color="primaryText" />
      <LabelledGraphic label={t('home.commitments.seeAll')}>
        <Icon icon={ChevronRight} color="primaryText" size={size.iconSmall} />
      </LabelledGraphic>
    </Touchable>
  );
}

export default function OpenCommitmentsSection({ hasUnfundedObligations }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commitments = usePlan(selectOpenCommitments);
  const previewCommitments = listPreviewCommitments(commitments);
  const remainingCount = commitments.length - previewCommitments.length;
  const isEmpty = commitments.length === 0;
  const openFullList = () => navigation.navigate('Commitments');
  // "All caught up" would contradict the unfunded obligations above it.
  if (isEmpty && hasUnfundedObligations) return null;

  return (
    <Section title={t('home.commitments.title')} trailing={!isEmpty && <TotalLink onPress={openFullList} />}>
      <RowGroup>
        {isEmpty && (
          <ListRow
            accessible
            leading={<StatusIcon status="confirmed" />}
            title={t('home.commitments.empty.title')}
            subtitle={t('home.commitments.empty.message')}
          />
        )}
        {previewCommitments.map((commitment) => (
          <CommitmentRow key={commitment.id} commitment={commitment} />
        ))}
        {remainingCount > 0 && (
          <ListRow
            title={t('home.seeMore', { count: remainingCount })}
            titleColor="primaryText"
            hasChevron
            onPress={openFullList}
            style={styles.moreRow}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding to the header's height.
  totalLink: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.minTouchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  moreRow: { paddingLeft: spacing.cardPadding + LEDGER_ICON_SIZE + spacing.md },
});
