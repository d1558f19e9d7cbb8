import { screen } from '@testing-library/react-native';
import { dayWith, drink } from '@topoff/core/plan/__tests__/builders';
import { renderUi } from '../../../test-utils/renderUi';
import { TargetHaptics } from '../TargetHaptics';

const after = (...volumes) => (
  <TargetHaptics day={dayWith({ drinkLogs: volumes.map(ml => drink(ml)) })} />
);

test('only the drink that reaches the goal buzzes', () => {
  const { haptics } = renderUi(after());
  screen.rerender(after(1750));
  expect(haptics.targetMet).not.toHaveBeenCalled();
  screen.rerender(after(1750, 250));
  screen.rerender(after(1750, 250, 500));
  expect(haptics.targetMet).toHaveBeenCalledTimes(1);
});

test('opening a day whose goal was already reached does not', () => {
  expect(renderUi(after(2000)).haptics.targetMet).not.toHaveBeenCalled();
});
