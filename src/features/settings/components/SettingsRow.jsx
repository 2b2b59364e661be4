import Icon from '../../../components/Icon';
import ListRow from '../../../components/lists/ListRow';

/** A `ListRow` led by the Lucide `icon`. `isDestructive` turns the icon and the title red. */
export default function SettingsRow({ icon, isDestructive = false, ...rowProps }) {
  return (
    <ListRow
      leading={<Icon icon={icon} color={isDestructive ? 'error' : 'primaryText'} />}
      titleColor={isDestructive ? 'error' : 'textPrimary'}
      {...rowProps}
    />
  );
}
