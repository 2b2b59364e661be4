import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import HeroCard from '../../../components/HeroCard';
import AvatarPair from '../../../components/members/AvatarPair';
import { spacing } from '../../../constants/theme';
import { usePlan } from '../../../hooks/usePlan';
import { selectActiveInvite } from '../../../store/selectors/invite';
import { selectPartner } from '../../../store/selectors/members';
import { selectPlanName } from '../../../store/selectors/settings';

/** The plan's name and members. For a household of one it also opens Invite Partner. */
export default function PlanSummaryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planName = usePlan(selectPlanName);
  const partner = usePlan(selectPartner);
  const invite = usePlan(selectActiveInvite);

  return (
    <HeroCard style={styles.card}>
      <AvatarPair size={48} ringColor="heroStart" />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" color="onHero">
          {planName}
        </AppText>
        <AppText variant="bodySmall" color="onHeroSecondary">
          {partner ? t('account.members.sharedSummary') : t('account.members.soloSummary')}
        </AppText>
      </View>
      {!partner && (
        <Button
          variant="onHero"
          icon={UserRoundPlus}
          label={invite ? t('account.members.showInvite') : t('account.members.invite')}
          onPress={() => navigation.navigate('InvitePartner')}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  text: { gap: spacing.xxs },
});
