import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderUi, tap, wait } from '../../../test-utils/renderUi';
import { StaffRoster } from '../StaffRoster';
import { spokenRow } from '../wording';

// A row words its label once each time that it renders.
jest.mock('../wording', () => {
  const wording = jest.requireActual('../wording');
  return { ...wording, spokenRow: jest.fn(wording.spokenRow) };
});
jest.useFakeTimers();

const FINE = {
  state: 'ok',
  reasons: [],
  notLogged: [],
  trainsAt: null,
  expectedKcalPct: 40,
  expectedWaterPct: 40,
};
const THIRSTY = {
  ...FINE,
  state: 'needs_attention',
  reasons: [{ kind: 'behind_on_water', glasses: 3 }],
};

const rowOf = (number, attention) => ({
  athleteId: `a${number}`,
  displayName: `Athlete ${number}`,
  teamIds: [],
  kcalPct: 40,
  waterPct: 10,
  lastLogAt: null,
  attention,
});
const ROWS = Array.from({ length: 300 }, (_, number) => rowOf(number, number < 2 ? THIRSTY : FINE));
const afterDrink = number => ROWS.with(number, { ...ROWS[number], waterPct: 55, attention: FINE });

function showRoster() {
  const props = {
    now: 0,
    notices: null,
    renderRefreshControl: done => <RefreshControl refreshing={false} onRefresh={done} />,
    add: { label: 'Add', onPress() {} },
    onOpen() {},
    onMessage: jest.fn(),
  };
  const rosterOf = items => <StaffRoster {...props} roster={{ items, teams: [] }} />;
  renderUi(rosterOf(ROWS));
  return { ...props, update: items => screen.rerender(rosterOf(items)) };
}

const row = number => screen.queryByRole('button', { name: new RegExp(`^Athlete ${number}\\.`) });

test("one athlete's log renders one row again", async () => {
  const { update } = showRoster();
  await wait(1000);
  expect(spokenRow.mock.calls.length).toBeGreaterThan(5);
  spokenRow.mockClear();

  update(afterDrink(4));
  await wait(1000);
  expect(row(4)).toHaveAccessibleName(/Water: 55%/);
  expect(spokenRow.mock.calls.map(([{ athleteId }]) => athleteId)).toEqual(['a4']);
});

test('a refresh puts the rows in their places at once, although the pull touched them', async () => {
  const { update } = showRoster();
  await tap('Behind on water · 2', 'checkbox');
  update(afterDrink(0));
  await wait(1000);
  expect(row(0)).toBeVisible();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await wait(1000);
  expect(row(0)).toBeNull();
});

test('a row under a finger is updated in place, and moves once the list is left alone', async () => {
  const { update } = showRoster();
  await tap('Behind on water · 2', 'checkbox');
  await wait(9000);
  fireEvent.scroll(row(0), {
    nativeEvent: { layoutMeasurement: { height: 700 }, contentOffset: { x: 0, y: 1 } },
  });

  update(afterDrink(0));
  await wait(9000);
  expect(row(0)).toHaveAccessibleName(/Water: 55%/);
  await wait(1000);
  expect(row(0)).toBeNull();
  expect(row(1)).not.toBeNull();
});

test('an athlete who unlinks drops out of the selection', async () => {
  const { update, onMessage } = showRoster();
  await tap('Needs attention · 2', 'checkbox');
  await tap('Select');
  await tap('Select all 2');
  update(ROWS.slice(1));
  await tap('Message 1');
  expect(onMessage).toHaveBeenCalledWith(['a1'], 'needs_attention');
});

test('a child who waits for consent is listed, but can be neither opened nor selected', async () => {
  showRoster().update([ROWS[0], { ...ROWS[1], locked: true, attention: null }]);
  expect(screen.getByText('Waiting for parent link')).toBeVisible();
  expect(row(1)).toBeNull();
  await tap('Select');
  expect(screen.getByRole('button', { name: 'Select all 1' })).toBeVisible();
});
