import { useState } from 'react';

import { usePreferences } from '../../hooks/usePreferences';
import HideAmountsButton from './HideAmountsButton';

/** A `HideAmountsButton` for a screen that normally has none. It renders only if mounted with amounts hidden. */
export default function ShowAmountsButton() {
  const areAmountsHidden = usePreferences((state) => state.areAmountsHidden);
  const [wereAmountsHidden] = useState(areAmountsHidden);

  return wereAmountsHidden ? <HideAmountsButton /> : null;
}
