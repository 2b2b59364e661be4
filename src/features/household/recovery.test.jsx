import { screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { renderApp } from '../../../test/support/renderApp';
import { enterText, pressButton } from '../../../test/support/screenActions';
import {
  ALEX,
  CURRENT_TIME,
  HOUSEHOLD_ID,
  HOUSEHOLD_KEY,
  RECOVERY_KEY,
} from '../../../test/support/testHousehold';
import { formatRecoveryKey, parseRecoveryKey } from '../../domain/recoveryKey';
import { selectInvite } from '../../store/selectors/invite';
import { selectRecoveryKeySavedAt } from '../../store/selectors/recoveryKey';

describe('Recovery Key', () => {
  function renderUnsavedKey() {
    const changes = [{ collection: 'profiles', recordId: ALEX.id, fields: { recoveryKeySavedAt: null } }];
    return renderApp({ changes, route: { name: 'RecoveryKey' } });
  }

  test('exports a file that holds the household key', async () => {
    const app = await renderUnsavedKey();

    await pressButton(app, 'Save as a file');

    const [{ text }] = app.services.files.sharedFiles;
    expect(parseRecoveryKey(text, HOUSEHOLD_ID)).toEqual({ householdKey: HOUSEHOLD_KEY });
  });

  test('copies the key without counting it as saved', async () => {
    const app = await renderUnsavedKey();

    await pressButton(app, 'Copy key');

    expect(setStringAsync).toHaveBeenLastCalledWith(RECOVERY_KEY);
    expect(selectRecoveryKeySavedAt(app.planStore.getState())).toBeNull();
  });

  test('records the save once the user confirms it', async () => {
    const app = await renderUnsavedKey();

    await pressButton(app, 'I’ve saved it');

    expect(selectRecoveryKeySavedAt(app.planStore.getState())).toBe(CURRENT_TIME);
  });
});

describe('Unlock Code', () => {
  async function renderWithPartnerInvite() {
    const app = await renderApp({ hasPartner: false, route: { name: 'InvitePartner' } });
    await app.goBack();
    await app.navigate('UnlockCode');
    return app;
  }

  test('warns before revoking the partner invite', async () => {
    await renderWithPartnerInvite();

    expect(screen.getByText(/K7M2QA will stop working/)).toBeVisible();
  });

  test('replaces the partner invite with an unlock code', async () => {
    const app = await renderWithPartnerInvite();

    await pressButton(app, 'Show a code');

    expect(screen.getByRole('img', { name: 'Code: K 7 M 2 Q B' })).toBeVisible();
    expect(selectInvite(app.planStore.getState())).toBeNull();
  });
});

describe('Unlock', () => {
  async function renderUnlock(optionName) {
    const app = await renderApp({ stage: 'locked' });
    await pressButton(app, optionName);
    return app;
  }

  test('opens the plan with a code from the partner', async () => {
    const app = await renderUnlock(/Enter a code/);

    await enterText(app, 'Unlock code', app.createPartnerInvite());

    expect(app.getCurrentRoute().name).toBe('Home');
  });

  test('opens the plan with a typed key', async () => {
    const app = await renderUnlock(/Use your recovery key/);
    await enterText(app, 'Recovery key', RECOVERY_KEY.toLowerCase().replaceAll('-', ' '));

    await pressButton(app, 'Unlock');

    expect(app.getCurrentRoute().name).toBe('Home');
  });

  test('opens the plan with a pasted key', async () => {
    const app = await renderUnlock(/Use your recovery key/);
    getStringAsync.mockResolvedValueOnce(`Our key: ${RECOVERY_KEY}`);

    await pressButton(app, 'Paste');

    expect(app.getCurrentRoute().name).toBe('Home');
  });

  test('opens the plan with a picked file', async () => {
    const app = await renderUnlock(/Use your recovery key/);
    app.services.files.pickedText = `Zeroward recovery key\r\n${RECOVERY_KEY}\r\n`;

    await pressButton(app, 'Choose a file');

    expect(app.getCurrentRoute().name).toBe('Home');
  });

  test.each([
    ['a truncated key', RECOVERY_KEY.slice(0, -1), /isn’t quite right/],
    ['the key of another plan', formatRecoveryKey(HOUSEHOLD_KEY, 'other-plan'), /for another plan/],
    ['unrelated text', 'milk, eggs', /couldn’t find a recovery key/],
  ])('refuses %s and stores nothing', async (_description, text, expectedMessage) => {
    const app = await renderUnlock(/Use your recovery key/);
    await enterText(app, 'Recovery key', text);

    await pressButton(app, 'Unlock');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await app.services.keyStore.readKey(ALEX.id, HOUSEHOLD_ID)).toBeNull();
  });
});
