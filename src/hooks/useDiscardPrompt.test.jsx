import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { renderComponent } from '../../test/support/renderComponent';
import Button from '../components/Button';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import { useDiscardPrompt } from './useDiscardPrompt';

beforeEach(() => jest.useFakeTimers());

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

function EditorScreen({ navigation, route }) {
  const { promptProps, skipPrompt } = useDiscardPrompt(route.params.isDirty);

  function finishSave() {
    skipPrompt();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Leave" onPress={navigation.goBack} />
      <Button label="Save" onPress={finishSave} />
      <ConfirmSheet {...promptProps} />
    </>
  );
}

function renderEditor(params) {
  renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor', params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={EmptyScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const isEditorOpen = () => screen.queryByText('Save', { includeHiddenElements: true }) !== null;

describe('useDiscardPrompt', () => {
  test('an unchanged form closes without a prompt', async () => {
    renderEditor({ isDirty: false });
    await pressButton('Leave');

    expect(isEditorOpen()).toBe(false);
  });

  test('"Keep editing" leaves a changed form open', async () => {
    renderEditor({ isDirty: true });
    await pressButton('Leave');
    await pressButton('Keep editing');

    expect(isEditorOpen()).toBe(true);
  });

  test('"Discard changes" closes a changed form', async () => {
    renderEditor({ isDirty: true });
    await pressButton('Leave');
    await pressButton('Discard changes');

    expect(isEditorOpen()).toBe(false);
  });

  test('on iOS, a discarded form stays until the prompt has been dismissed', async () => {
    renderEditor({ isDirty: true });
    await pressButton('Leave');
    const modal = screen.UNSAFE_getByType(Modal);
    fireEvent(modal, 'show');

    await pressButton('Discard changes');
    expect(isEditorOpen()).toBe(Platform.OS === 'ios');
    fireEvent(modal, 'dismiss');

    expect(isEditorOpen()).toBe(false);
  });

  test('a changed form closes without a prompt after skipPrompt', async () => {
    renderEditor({ isDirty: true });
    await pressButton('Save');

    expect(isEditorOpen()).toBe(false);
  });
});
