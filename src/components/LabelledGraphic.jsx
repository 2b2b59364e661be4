import { View } from 'react-native';

import { getSpokenText } from '../i18n/amountMask';

/** Graphic `children` inside a button. Screen readers speak `label` as part of the button's name. */
export default function LabelledGraphic({ label, ...viewProps }) {
  // The native renderer flattens a layout-only View, which discards its label.
  return <View role="img" aria-label={getSpokenText(label)} collapsable={false} {...viewProps} />;
}
