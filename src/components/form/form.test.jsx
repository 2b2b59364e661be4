import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { renderComponent } from '../../../test/support/renderComponent';
import TestDateTimePicker from '../../../test/support/TestDateTimePicker';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Button from '../Button';
import AmountField from './AmountField';
import Checkbox from './Checkbox';
import CodeInput from './CodeInput';
import CurrencyField from './CurrencyField';
import DateField from './DateField';
import DueDayField from './DueDayField';
import Field from './Field';
import HeroAmountInput from './HeroAmountInput';
import InlineAmountInput from './InlineAmountInput';
import MemberField from './MemberField';
import MonthField from './MonthField';
import PercentField from './PercentField';
import SwitchField from './SwitchField';
import TextField from './TextField';

beforeEach(() => jest.useFakeTimers());

const INCLUDE_HIDDEN = { includeHiddenElements: true };
const plan = {
  userId: 'alex',
  household: { memberIds: ['alex', 'sam'] },
  records: {
    profiles: [
      { id: 'alex', displayName: 'Alex' },
      { id: 'sam', displayName: 'Sam' },
    ],
  },
};

/** Renders a form with one field labelled "Value", and returns a mock that receives its submitted value. */
function renderField(FieldComponent, { buildSchema = () => z.any(), defaultValue = '', ...fieldProps } = {}) {
  const onSubmit = jest.fn();

  function TestForm() {
    const form = useSchemaForm((fields) => z.object({ value: buildSchema(fields) }), { value: defaultValue });
    return (
      <>
        <FieldComponent control={form.control} name="value" label="Value" {...fieldProps} />
        <Button label="Save" onPress={form.handleSubmit(({ value }) => onSubmit(value))} />
      </>
    );
  }

  renderComponent(<TestForm />, { plan, services: { DateTimePicker: TestDateTimePicker } });
  return onSubmit;
}

const getInput = () => screen.getByLabelText('Value');
const pressControl = (role, name) => userEvent.press(screen.getByRole(role, { name }));
const submitForm = () => pressControl('button', 'Save');
const openPicker = () => pressControl('button', /^Value, /);

describe('text fields', () => {
  test('a name that is too long is kept and gets a message', async () => {
    renderField(TextField, { buildSchema: (fields) => fields.name() });
    await userEvent.paste(getInput(), 'a'.repeat(61));

    expect(await screen.findByRole('alert')).toHaveTextContent(/1 character too long/);
    expect(getInput()).toHaveDisplayValue('a'.repeat(61));
  });

  test('leaving an empty field shows no error', async () => {
    renderField(TextField, { buildSchema: (fields) => fields.name() });
    await userEvent.type(getInput(), '');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('correcting a value clears its error', async () => {
    renderField(TextField, { buildSchema: (fields) => fields.name() });
    await submitForm();
    await screen.findByRole('alert');
    await userEvent.type(getInput(), 'Visa');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an error is announced with the label of its field', () => {
    const { services } = renderComponent(<Field label="Balance" error="Enter an amount." />);

    expect(services.screenReader.announce).toHaveBeenCalledWith('Balance, Enter an amount.');
  });

  test('a password can be revealed', async () => {
    renderField(TextField, { type: 'password' });
    expect(getInput()).toHaveProp('secureTextEntry', true);
    await pressControl('button', 'Show password');

    expect(getInput()).toHaveProp('secureTextEntry', false);
  });

  test('a pasted amount is submitted in minor units', async () => {
    const onSubmit = renderField(AmountField, { buildSchema: (fields) => fields.amount() });
    await userEvent.paste(getInput(), '$2,450.75');
    await submitForm();

    expect(onSubmit).toHaveBeenCalledWith(245075);
  });

  test('a rate is submitted in thousandths of a percent', async () => {
    const onSubmit = renderField(PercentField, { buildSchema: (fields) => fields.apr() });
    await userEvent.paste(getInput(), '24,99 %');
    await submitForm();

    expect(onSubmit).toHaveBeenCalledWith(24990);
  });
});

describe('choice fields', () => {
  test.each([
    ['CurrencyField', CurrencyField, 'Euro', 'EUR'],
    ['DueDayField', DueDayField, '18th', 18],
    ['MonthField', MonthField, 'March 2027', '2027-03'],
  ])('%s submits the option chosen in its sheet', async (_, FieldComponent, optionName, expected) => {
    const onSubmit = renderField(FieldComponent, { defaultValue: null });
    await openPicker();
    await pressControl('radio', optionName);
    await submitForm();

    expect(onSubmit).toHaveBeenCalledWith(expected);
  });

  test('MonthField disables the months before min', async () => {
    renderField(MonthField, { min: '2027-03' });
    await openPicker();

    expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled();
  });

  test.each([
    ['Sam', 'sam'],
    ['Joint', null],
  ])('MemberField submits %s as %j', async (optionName, expected) => {
    const onSubmit = renderField(MemberField, { defaultValue: 'alex', sharedLabel: 'Joint' });
    await pressControl('radio', optionName);
    await submitForm();

    expect(onSubmit).toHaveBeenCalledWith(expected);
  });

  test('MemberField shows a former partner who is its initial value', () => {
    renderField(MemberField, { defaultValue: 'kim' });

    expect(screen.getByRole('radio', { name: 'Former partner' })).toBeChecked();
  });

  test('a choice plays the platform’s selection haptic', async () => {
    const playHaptic = Platform.select({ android: performAndroidHapticsAsync, ios: selectionAsync });
    renderField(MemberField, { defaultValue: 'alex' });
    await pressControl('radio', 'Sam');

    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  test('SwitchField toggles', async () => {
    renderField(SwitchField, { defaultValue: false });
    await pressControl('switch', 'Value');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('Checkbox reports the opposite value', async () => {
    const onChange = jest.fn();
    renderComponent(<Checkbox label="Done" value={false} onChange={onChange} />);
    await pressControl('checkbox', 'Done');

    expect(onChange).toHaveBeenCalledWith(true);
  });
});

describe('DateField', () => {
  async function pickValue(value, buttonName = 'Done') {
    await openPicker();
    fireEvent.changeText(screen.getByLabelText('date picker'), value);
    await pressControl('button', buttonName);
  }

  test('a confirmed date is shown relative to today', async () => {
    renderField(DateField);
    await pickValue('2027-01-18');

    expect(screen.getByText('Yesterday, Jan 18')).toBeOnTheScreen();
  });

  test('closing the picker keeps the previous date', async () => {
    renderField(DateField, { defaultValue: '2027-01-19' });
    await pickValue('2027-01-05', 'Close');

    expect(screen.getByText('Today, Jan 19')).toBeOnTheScreen();
  });

  test('an empty picker starts at min when today is out of range', async () => {
    renderField(DateField, { min: '2027-01-29' });
    await openPicker();

    expect(screen.getByLabelText('date picker')).toHaveDisplayValue('2027-01-29');
  });
});

describe.each([
  ['HeroAmountInput', HeroAmountInput],
  ['InlineAmountInput', InlineAmountInput],
])('%s', (_, InputComponent) => {
  test('shows the formatted amount without changing the editable text', () => {
    renderComponent(<InputComponent label="Value" value="2150" />);

    expect(screen.getByText('$2,150.00', INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('2150');
  });

  test('reveals a hidden amount only while focused', () => {
    renderComponent(<InputComponent label="Value" value="2150" />, {
      preferences: { areAmountsHidden: true },
    });
    expect(getInput()).toHaveDisplayValue('Amount hidden');
    fireEvent(getInput(), 'focus');

    expect(getInput()).toHaveDisplayValue('2150');
  });

  test('drops the formatting while focused', () => {
    renderComponent(<InputComponent label="Value" value="2150" />);
    fireEvent(getInput(), 'focus');

    expect(screen.queryByText('$2,150.00', INCLUDE_HIDDEN)).toBeNull();
  });
});

describe('CodeInput', () => {
  function renderCodeInput(initialCode) {
    const onComplete = jest.fn();
    const normalizeText = (text) => text.replace(/\D/g, '').slice(0, 6);

    function TestCodeInput() {
      const [code, setCode] = useState(initialCode);
      return (
        <CodeInput
          label="Value"
          value={code}
          normalizeText={normalizeText}
          onChangeText={setCode}
          onComplete={onComplete}
        />
      );
    }

    renderComponent(<TestCodeInput />);
    return onComplete;
  }

  test('completes with the code in a pasted sentence', async () => {
    const onComplete = renderCodeInput('');
    await userEvent.paste(getInput(), 'Your code is 482 917.');

    expect(onComplete).toHaveBeenCalledWith('482917');
  });

  test('completes once when a seventh digit is typed', async () => {
    const onComplete = renderCodeInput('');
    await userEvent.type(getInput(), '4829170');

    expect(onComplete.mock.calls).toEqual([['482917']]);
  });

  test('replaces a rejected code with one pasted after it', () => {
    renderCodeInput('111111');
    fireEvent.changeText(getInput(), '111111482917');

    expect(getInput()).toHaveDisplayValue('482917');
  });
});
