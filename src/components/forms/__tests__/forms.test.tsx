import { act, fireEvent, screen } from '@testing-library/react-native';
import { invalidField, Refusal } from '@topoff/core/refusal';
import { DRINK_ML, volumeSchema } from '@topoff/core/schemas/logs';
import { profileSchema, WEIGHT_KG } from '@topoff/core/schemas/profile';
import { renderUi, tap, wait } from '../../../test-utils/renderUi';
import { Button } from '../../Button';
import { Text } from '../../Text';
import {
  FormDateField,
  FormHeightField,
  FormMultiPills,
  FormNumberField,
  FormPills,
  FormTextField,
  FormTimeField,
} from '../FormFields';
import { volumeIn, weightIn } from '../measures';
import { useSchemaForm } from '../useSchemaForm';

const SAVED = {
  sport: 'Swimming',
  birthDate: '2011-02-03',
  wakeTime: '07:00',
  heightCm: 165,
  weightKg: 55,
  sex: 'f',
  allergens: [],
  units: 'metric',
  timeZone: 'Europe/Berlin',
};
const schema = profileSchema
  .pick(Object.fromEntries(Object.keys(SAVED).map(name => [name, true])))
  .extend({ volumeMl: volumeSchema });
const choices = (...values) => values.map(value => ({ value, label: value }));

function Form({ values, onSubmit }) {
  const { control, submit, dirty, watch } = useSchemaForm({
    schema,
    defaultValues: { ...SAVED, volumeMl: 250, ...values },
    onSubmit,
  });
  const units = watch('units');
  return (
    <>
      <FormTextField control={control} name="sport" label="Sport" />
      <FormDateField control={control} name="birthDate" label="Born" />
      <FormTimeField control={control} name="wakeTime" label="Wake" />
      <FormHeightField control={control} name="heightCm" label="Height" units={units} />
      <FormNumberField
        control={control}
        name="weightKg"
        label="Weight"
        range={WEIGHT_KG}
        {...weightIn(units)}
      />
      <FormNumberField
        control={control}
        name="volumeMl"
        label="Amount"
        range={DRINK_ML}
        {...volumeIn(units)}
      />
      <FormPills control={control} name="sex" label="Sex" options={choices('f', 'm')} />
      <FormPills
        control={control}
        name="units"
        label="Units"
        options={choices('metric', 'imperial')}
      />
      <FormMultiPills
        control={control}
        name="allergens"
        label="Allergies"
        options={choices('milk', 'egg')}
      />
      <Button label="Save" onPress={submit} />
      {dirty && <Text>Unsaved</Text>}
    </>
  );
}

function show(values = {}, onSubmit = jest.fn()) {
  renderUi(<Form values={values} onSubmit={onSubmit} />);
  return onSubmit;
}
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(() => jest.useFakeTimers());

test.each([
  ['metric', 'Weight', '55,5', { weightKg: 55.5 }],
  ['metric', 'Weight', ' 55.5 ', { weightKg: 55.5 }],
  ['metric', 'Amount', '1,250', { volumeMl: 1250 }],
  ['imperial', 'Amount', '16', { volumeMl: 473 }],
  ['imperial', 'Weight', '44.1', { weightKg: 20.003 }],
  ['imperial', 'Height, inches', '11,5', { heightCm: 181.61 }],
])('in %s, %s typed as "%s" saves %j', async (units, label, text, saved) => {
  const onSubmit = show({ units });
  await type(label, text);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  await tap('Save');
  expect(onSubmit).toHaveBeenCalledWith(expect.objectContaining(saved));
});

test.each([
  ['metric', 'Weight', '19', 'Weight must be from 20 to 200 kg.'],
  ['metric', 'Weight', '', 'Enter a number.'],
  ['metric', 'Weight', '5x', 'Use just a number, like 55 or 55.5.'],
  ['metric', 'Sport', ' ', "The sport can't be empty."],
  ['imperial', 'Weight', '44', 'Weight must be from 44.1 to 440.9 lb.'],
  ['imperial', 'Amount', '70', 'Amount must be from 1.7 to 67.6 fl oz.'],
  ['imperial', 'Height, feet', '8', 'Height must be from 3 ft 4 in to 7 ft 6 in.'],
])('in %s, %s typed as "%s" says: %s', async (units, label, text, message) => {
  const onSubmit = show({ units });
  await type(label, text);
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('switching units shows the other unit and leaves what is stored alone', async () => {
  const onSubmit = show({ units: 'imperial' });
  await type('Weight', '233');
  await tap('metric', 'radio');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('105.69');
  await tap('imperial', 'radio');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('233');
  await tap('Save');
  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({ weightKg: 105.687, heightCm: 165 }),
  );
});

test('pickers and pills give their values to the form', async () => {
  const onSubmit = show();
  await tap('Born: Feb 3, 2011');
  await type('Born', '1965-04-02');
  await tap('Wake: 07:00');
  await type('Wake', '05:15');
  await tap('m', 'radio');
  for (const pill of ['milk', 'egg', 'milk']) await tap(pill, 'checkbox');
  await tap('Save');
  expect(onSubmit).toHaveBeenCalledWith(
    expect.objectContaining({
      birthDate: '1965-04-02',
      wakeTime: '05:15',
      sex: 'm',
      allergens: ['egg'],
    }),
  );
});

test('choices left open are asked for in plain words', async () => {
  show({ sex: undefined, birthDate: '' });
  await tap('Save');
  for (const text of [
    'Choose one.',
    'Pick a date to go on.',
    'Check the marked fields, then try again.',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a rule broken by a value that has no field is still told', async () => {
  show({ timeZone: '?' });
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Use a time zone like Europe/Berlin.');
});

test.each([
  ['a field', invalidField('sport', 'taken', 'Not that one.')],
  ['a field that is not shown', invalidField('guardianEmail', 'taken', 'Not that one.')],
  ['no field', new Refusal(409, 'taken', 'Not that one.')],
])('a refusal about %s is shown once and loses nothing', async (_, refusal) => {
  show({}, jest.fn().mockRejectedValue(refusal));
  await type('Sport', 'Rowing');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Not that one.');
  expect(screen.getByLabelText('Sport')).toHaveDisplayValue('Rowing');
  expect(screen.getByText('Unsaved')).toBeVisible();
});

test('a double tap saves once, however quick the save, and leaves the form clean', async () => {
  const onSubmit = show();
  await type('Sport', 'Rowing');
  await tap('Save');
  await wait(200);
  await tap('Save');
  expect(onSubmit).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Unsaved')).toBeNull();

  await wait(500);
  await tap('Save');
  expect(onSubmit).toHaveBeenCalledTimes(2);
});
