import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { spacing } from '../../../constants/theme';
import { getLocalDate } from '../../../domain/localTime';
import { getOutboxSubject } from '../../../domain/outboxSubject';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';

export default function OutboxRow({ entry, onDiscard }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const records = usePlan((state) => state.records);
  const retryEntry = usePlan((state) => state.retryEntry);

  const { collection, targetName } = getOutboxSubject(entry.changes, records);
  const isReadable = entry.changes.length > 0;
  const savedDate = isReadable ? formatRelativeDate(getLocalDate(entry.savedAt)) : null;
  const subject = t(`sync.subjects.${collection}`);
  const title = targetName ?? subject;
  const subtitle = targetName ? subject : savedDate;

  if (!entry.refusal) {
    return (
      <ListRow
        leading={<IconTile icon={CloudUpload} />}
        title={title}
        subtitle={subtitle}
        trailing={<NotSyncedBadge />}
      />
    );
  }

  return (
    <ListRow
      leading={<IconTile icon={CloudAlert} tone="error" />}
      title={title}
      subtitle={subtitle}
      trailing={<NotSyncedBadge />}
    >
      <AppText variant="footnote" color="error">
        {t([`sync.refusals.${entry.refusal}`, 'sync.refusals.unknown'])}
      </AppText>
      <View style={styles.actions}>
        {isReadable && (
          <Button
            size="small"
            variant="secondary"
            label={t('sync.retry')}
            accessibilityHint={title}
            onPress={() => retryEntry(entry.id)}
          />
        )}
        <Button
          size="small"
          variant="outline"
          label={t('sync.discard.action')}
          accessibilityHint={title}
          onPress={() => onDiscard(entry.id)}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
