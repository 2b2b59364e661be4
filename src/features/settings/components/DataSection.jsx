import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import ProBadge from '../../../components/pro/ProBadge';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectCurrentMember } from '../../../store/selectors/members';
import { selectRecoveryKeySavedAt } from '../../../store/selectors/recoveryKey';
import ReminderRows from './ReminderRows';
import SettingsRow from './SettingsRow';
import SyncRow from './SyncRow';

export default function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, openProRoute } = useProAccess();
  const isKeySaved = usePlan(selectRecoveryKeySavedAt) !== null;
  const payFrequency = usePlan(selectCurrentMember)?.paySchedule?.frequency ?? 'none';

  return (
    <Section title={t('settings.data.title')}>
      <RowGroup>
        <ReminderRows />
        <SettingsRow
          hasChevron
          icon={KeyRound}
          title={isKeySaved ? t('settings.data.recoveryKey') : t('settings.data.saveRecoveryKey')}
          subtitle={!isKeySaved && t('settings.data.recoveryKeyWarning')}
          subtitleColor="warning"
          trailing={isKeySaved && t('settings.data.recoveryKeySaved')}
          onPress={() => navigation.navigate('RecoveryKey')}
        />
        <SettingsRow
          hasChevron
          icon={Download}
          title={t('settings.data.exportCsv')}
          trailing={!isPro && <ProBadge />}
          onPress={() => openProRoute('csvExport', 'CsvExport')}
        />
        <SettingsRow
          hasChevron
          icon={CalendarDays}
          title={t('settings.data.paySchedule')}
          subtitle={t(`settings.data.frequencies.${payFrequency}`)}
          onPress={() => navigation.navigate('PaySchedule')}
        />
        <SyncRow />
      </RowGroup>
    </Section>
  );
}
