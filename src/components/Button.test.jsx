import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/support/renderComponent';
import Button from './Button';

test.each(['isLoading', 'disabled'])('ignores a press while %s', (propName) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
