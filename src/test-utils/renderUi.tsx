import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { UiRoot } from '../components/UiRoot';

function TypedPicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Renders a props-only component under the providers that the primitives need. */
export function renderUi(element) {
  const haptics = { step: jest.fn(), saved: jest.fn(), targetMet: jest.fn() };
  const adapters = { haptics, Picker: TypedPicker, Skeleton: () => null };
  render(element, { wrapper: ({ children }) => <UiRoot adapters={adapters}>{children}</UiRoot> });
  return { haptics };
}

/** Presses a control, and lets whatever that starts without a timer finish. */
export const tap = (name, role = 'button') =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });

/** Needs `jest.useFakeTimers()`. */
export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
