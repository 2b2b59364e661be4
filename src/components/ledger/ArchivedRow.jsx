import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { size } from '../../constants/theme';
import AppText from '../AppText';
import Button from '../Button';
import IconTile from '../IconTile';
import ListRow from '../lists/ListRow';
import Touchable from '../Touchable';

/** An archived debt or bucket. Its text calls `onOpen` and its button `onRestore`, as sibling controls. */
export default function ArchivedRow({ icon, name, description, onOpen, onRestore }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<IconTile icon={icon} tone="neutral" />}
      title={
        <Touchable onPress={onOpen} style={styles.text}>
          <AppText variant="label" maxLineCount={3}>
            {name}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        </Touchable>
      }
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('targets.restore.action')}
          aria-label={t('targets.restore.actionWithName', { name })}
          onPress={onRestore}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  text: { minHeight: size.minTouchTarget, justifyContent: 'center' },
});
