import { screen } from '@testing-library/react-native';
import { renderUi, wait } from '../../test-utils/renderUi';
import { Handover } from '../Handover';
import { Text } from '../Text';

const lead = ({ gone = false, soon = false }) => (
  <Handover from={gone ? null : <Text>Dinner</Text>} to={<Text>Recap</Text>} soon={soon} />
);
const mounted = text => screen.queryByText(text, { includeHiddenElements: true });

beforeEach(() => jest.useFakeTimers());

test('what comes soon is mounted a frame later, and is neither seen nor read until its turn', async () => {
  renderUi(lead({}));
  screen.rerender(lead({ soon: true }));
  expect(mounted('Recap')).toBeNull();
  await wait(50);
  expect(mounted('Recap')).not.toBeVisible();
  expect(screen.queryByText('Recap')).toBeNull();

  screen.rerender(lead({ gone: true }));
  expect(screen.getByText('Recap')).toBeVisible();
  expect(mounted('Dinner')).not.toBeVisible();
  await wait(500);
  expect(mounted('Dinner')).toBeNull();
});
