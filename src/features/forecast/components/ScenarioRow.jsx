import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/lists/ListRow';
import Avatar from '../../../components/members/Avatar';
import { spacing } from '../../../constants/theme';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectPartner } from '../../../store/selectors/members';
import { useForecastText } from '../hooks/useForecastText';

/** A scenario of `selectScenarioForecasts`. Pass `onCompare` unless the chart already shows it. */
export default function ScenarioRow({ scenario, onCompare }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useProAccess();
  const { describeChoices, describeDate, describeInterest } = useForecastText();
  const getMemberName = useMemberName();
  const partner = usePlan(selectPartner);
  const { id: scenarioId, name, choices, forecast, result, createdBy } = scenario;
  // A former partner's scenario is editable, since nobody else could remove it.
  const isEditable = isPro && createdBy !== partner?.id;
  const hasDateChanged = result.debtFreeMonth !== null && result.debtFreeMonth !== forecast.debtFreeMonth;
  const author = getMemberName(createdBy);

  const editButton = (
    <IconButton
      icon={Pencil}
      variant="muted"
      label={t('forecast.scenarios.editNamed', { name })}
      onPress={() => navigation.navigate('ScenarioEditor', { scenarioId, choices })}
    />
  );

  return (
    <ListRow
      leading={<Avatar memberId={createdBy} />}
      title={name}
      subtitle={describeChoices(choices)}
      trailing={isEditable && editButton}
    >
      <AppText variant="footnoteStrong">
        {[describeDate(forecast), describeInterest(forecast)].filter(Boolean).join(' · ')}
      </AppText>
      <View style={styles.footer}>
        <AppText variant="footnote" color="textSecondary" style={styles.author}>
          {hasDateChanged
            ? t('forecast.scenarios.savedByWithDate', { name: author, date: describeDate(result) })
            : t('forecast.scenarios.savedBy', { name: author })}
        </AppText>
        {scenario.isPending && <NotSyncedBadge />}
        <View style={styles.buttons}>
          {onCompare && (
            <Button
              size="small"
              variant="outline"
              label={t('forecast.scenarios.compare')}
              aria-label={t('forecast.scenarios.compareNamed', { name })}
              onPress={onCompare}
            />
          )}
          <Button
            size="small"
            variant="secondary"
            label={t('forecast.scenarios.open')}
            aria-label={t('forecast.scenarios.openNamed', { name })}
            onPress={() => navigation.navigate('StrategyCompare', { scenarioId })}
          />
        </View>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The buttons wrap below the text when less than `flexBasis` would remain beside them.
  author: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
