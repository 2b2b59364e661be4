import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import LabelledGraphic from '../../../components/LabelledGraphic';
import TabHeader from '../../../components/layout/TabHeader';
import AvatarPair from '../../../components/members/AvatarPair';
import Touchable from '../../../components/Touchable';
import { size } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectMembers } from '../../../store/selectors/members';
import { selectPlanName } from '../../../store/selectors/settings';

// In characters, for all names together. A longer greeting would be truncated on a narrow phone.
const MAX_NAMES_LENGTH = 18;
// Spanish "y" becomes "e" before a name that starts with an "i" sound.
const INITIAL_I_SOUND_PATTERN = /^h?[ií](?![aeo])/i;

export default function HomeHeader({ isFirstRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateHeading } = useFormat();
  const members = usePlan(selectMembers);
  const planName = usePlan(selectPlanName);
  const today = usePlan((state) => state.today);

  function buildGreetingText() {
    const names = members.map((member) => member.displayName);
    const [name, otherName] = names;
    const canShowNames = names.every(Boolean) && names.join('').length <= MAX_NAMES_LENGTH;

    if (members.length > 1) {
      if (isFirstRun) return t('home.greeting.welcomeBoth');
      if (!canShowNames) return t('home.greeting.helloBoth');
      const context = INITIAL_I_SOUND_PATTERN.test(otherName) ? 'beforeI' : undefined;
      return t('home.greeting.helloNames', { name, otherName, context });
    }
    if (!canShowNames) return t('home.greeting.welcome');
    return isFirstRun ? t('home.greeting.welcomeName', { name }) : t('home.greeting.helloName', { name });
  }

  return (
    <TabHeader
      overline={isFirstRun ? planName : formatDateHeading(today)}
      title={buildGreetingText()}
      trailing={
        <>
          {!isFirstRun && <HideAmountsButton />}
          <Touchable onPress={() => navigation.navigate('Settings')} style={styles.avatars}>
            <LabelledGraphic label={t('home.settings')}>
              <AvatarPair ringColor="background" />
            </LabelledGraphic>
          </Touchable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatars: {
    minWidth: size.minTouchTarget,
    minHeight: size.minTouchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
