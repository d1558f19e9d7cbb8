import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Refusal } from '@topoff/core/refusal';
import { useState } from 'react';
import { Keyboard, Modal } from 'react-native';
import { z } from 'zod';
import { renderUi, tap, wait } from '../../test-utils/renderUi';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';
import { StackHeader } from '../StackHeader';
import { useToast } from '../useToast';

beforeEach(() => jest.useFakeTimers());

test('a sheet with unsaved changes asks before it closes', async () => {
  const onClose = jest.fn();
  renderUi(<Sheet visible dirty title="Note" onClose={onClose} />);
  await tap('Close');
  await tap('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await tap('Close');
  await tap('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet puts away the keyboard that would cover it, once', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderUi(<Sheet visible title="Note" />);
  await wait(500);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a sheet opens only once the one before it has gone', async () => {
  function Pair() {
    const [second, setSecond] = useState(false);
    return (
      <>
        <Sheet visible={second} title="Second" />
        <Sheet visible={!second} title="First" onClose={() => setSecond(true)} />
      </>
    );
  }
  renderUi(<Pair />);
  await wait(500);
  await tap('Close');
  expect(screen.queryByText('Second')).toBeNull();
  await wait(500);
  expect(screen.queryByText('First')).toBeNull();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a confirmation that fails stays open and says why above itself', async () => {
  const onClose = jest.fn();
  const refuse = () => Promise.reject(new Refusal(409, 'last_one', 'Hand it over first.'));
  renderUi(
    <ConfirmSheet
      visible
      title="Sure?"
      confirmLabel="Unlink"
      onConfirm={refuse}
      onClose={onClose}
    />,
  );
  await tap('Unlink');
  expect(within(screen.UNSAFE_getByType(Modal)).getByRole('alert')).toHaveTextContent(
    'Hand it over first.',
  );
  expect(onClose).not.toHaveBeenCalled();
});

test('a toast undoes once, and otherwise leaves by itself', async () => {
  const onUndo = jest.fn();
  function Logger() {
    const toast = useToast();
    return <Button label="Log" onPress={() => toast.show('Logged', { onUndo })} />;
  }
  renderUi(<Logger />);
  await tap('Log');
  await wait(50);
  await tap('Undo');
  expect(onUndo).not.toHaveBeenCalled();
  await wait(400);
  await tap('Undo');
  await wait(300);
  await tap('Undo');
  await wait(100);
  expect(screen.queryByText('Logged')).toBeNull();
  await tap('Log');
  await wait(50);
  await wait(7000);
  expect(screen.getByText('Logged')).toBeOnTheScreen();
  await wait(1000);
  expect(screen.queryByText('Logged')).toBeNull();
  expect(onUndo).toHaveBeenCalledTimes(1);
});

describe('a screen with a form', () => {
  const Stack = createNativeStackNavigator();
  const Home = ({ navigation }) => (
    <Button label="Write" onPress={() => navigation.navigate('Editor')} />
  );
  function Editor({ navigation }) {
    const { control, submit, dirty } = useSchemaForm({
      schema: z.object({ note: z.string() }),
      defaultValues: { note: '' },
      onSubmit: () => navigation.goBack(),
    });
    return (
      <Screen
        header={<StackHeader title="Editor" onBack={navigation.goBack} />}
        footer={<Button label="Save" onPress={submit} />}
      >
        <FormTextField control={control} name="note" label="Note" />
        <DiscardGuard dirty={dirty} />
      </Screen>
    );
  }

  beforeEach(async () => {
    renderUi(
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="Editor" component={Editor} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await tap('Write');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Well done');
  });

  test('asks before typed text is left behind', async () => {
    for (const button of ['Back', 'Keep editing', 'Back', 'Discard']) {
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('Well done');
      await tap(button);
      await wait(500);
    }
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('leaves without a question once it is saved', async () => {
    await tap('Save');
    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});
