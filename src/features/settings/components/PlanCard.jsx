import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/lists/ListRow';
import AvatarPair from '../../../components/members/AvatarPair';
import { spacing } from '../../../constants/theme';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectPartner, selectUserId } from '../../../store/selectors/members';
import { selectPlanName } from '../../../store/selectors/settings';

/** The plan's name and members. It opens Members. */
export default function PlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const planName = usePlan(selectPlanName);
  const userId = usePlan(selectUserId);
  const partner = usePlan(selectPartner);

  const memberSummary = partner
    ? t('settings.plan.members', { name: getMemberName(userId), partnerName: getMemberName(partner.id) })
    : t('settings.plan.onlyMember');

  return (
    <Card onPress={() => navigation.navigate('Members')} style={styles.card}>
      <ListRow
        hasChevron
        leading={<AvatarPair size={40} />}
        title={
          <AppText variant="subheading" maxLineCount={3}>
            {planName}
          </AppText>
        }
        subtitle={memberSummary}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
