// User actions on an `app` from renderApp. Each resolves once the app has rendered the outcome.
import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(app, name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await app.waitForIdle();
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(app, label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await app.waitForIdle();
}
