import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PickerField from '../../../components/form/PickerField';
import Sheet from '../../../components/sheets/Sheet';
import { BUCKET_ICONS, DEFAULT_ICON_KEYS_BY_KIND } from '../../../constants/bucketIcons';
import { spacing } from '../../../constants/theme';
import ChoiceTile from './ChoiceTile';

function IconSheet({ isVisible, title, value, onChange, onClose }) {
  const { t } = useTranslation();

  function selectIcon(iconKey) {
    onChange(iconKey);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {Object.entries(BUCKET_ICONS).map(([iconKey, icon]) => (
          <ChoiceTile
            key={iconKey}
            icon={icon}
            label={t(`buckets.icons.${iconKey}`)}
            isIconOnly
            isSelected={iconKey === value}
            style={styles.tile}
            onPress={() => selectIcon(iconKey)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Chooses a key of `BUCKET_ICONS`. Until `icon` is chosen, it shows the default for `kind`. */
export default function IconField({ control, icon, kind }) {
  const { t } = useTranslation();
  const iconKey = icon in BUCKET_ICONS ? icon : DEFAULT_ICON_KEYS_BY_KIND[kind];

  return (
    <PickerField
      control={control}
      name="icon"
      label={t('buckets.editor.icon')}
      icon={BUCKET_ICONS[iconKey]}
      formatValue={() => t(`buckets.icons.${iconKey}`)}
      renderSheet={(sheetProps) => <IconSheet {...sheetProps} value={iconKey} />}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '20%' },
});
