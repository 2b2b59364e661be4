// Choices in the forms of an `app` from renderApp. Each resolves once the app has rendered the outcome.
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './screenActions';

export async function chooseOption(app, name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await app.waitForIdle();
}

/** Opens the sheet of the field labelled `label` and chooses `optionName`. */
export async function pickOption(app, label, optionName) {
  await pressButton(app, new RegExp(`^${label},`));
  await chooseOption(app, optionName);
}

export async function toggleSwitch(app, name) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await app.waitForIdle();
}
