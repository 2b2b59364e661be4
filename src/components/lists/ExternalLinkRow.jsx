import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { size } from '../../constants/theme';
import { useToast } from '../../hooks/useToast';
import Icon from '../Icon';
import ListRow from './ListRow';

/** A `ListRow` that opens `url` in another app, or shows `failureMessage` if no app accepts it. */
export default function ExternalLinkRow({ url, failureMessage, ...rowProps }) {
  const { showToast } = useToast();

  async function openLink() {
    try {
      await openURL(url);
    } catch {
      showToast(failureMessage, { tone: 'error' });
    }
  }

  return (
    <ListRow
      role="link"
      trailing={<Icon icon={ExternalLink} color="textSecondary" size={size.iconSmall} />}
      onPress={openLink}
      {...rowProps}
    />
  );
}
