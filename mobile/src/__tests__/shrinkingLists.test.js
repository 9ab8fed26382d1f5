// Each case also runs on a bare FlashList, which shows when its workaround can go.
import { FlashList } from '@shopify/flash-list';
import { RecyclerViewManager } from '@shopify/flash-list/dist/recyclerview/RecyclerViewManager';
import { act, render, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Text } from 'react-native';
import { RecyclingList } from '../components/common';

// An import would be a copy, which cannot be spied on.
const measuring = require('@shopify/flash-list/dist/recyclerview/utils/measureLayout');

const ROW_IS_GONE = 'index out of bounds, not enough layouts';
const HEIGHTS = [40, 80, 200];

const renderRow = ({ item }) => <Text row={item}>Row {item}</Text>;
const listOf = (List, rows) => (
  <List
    data={rows}
    renderItem={renderRow}
    keyExtractor={String}
    maintainVisibleContentPosition={{ disabled: true }}
  />
);
const settle = () => act(() => jest.runOnlyPendingTimersAsync());

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(measuring, 'measureItemLayout').mockImplementation(cell => {
    const { row } = cell.props.children[0].props;
    return { x: 0, y: 0, width: 390, height: HEIGHTS[row % HEIGHTS.length] };
  });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function reportSizeLate(List) {
  render(listOf(List, [1, 2, 3]));
  await settle();
  let cell = screen.getByText('Row 3');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  screen.rerender(listOf(List, [1, 2]));
  return () => onLayout({ nativeEvent: { layout: { width: 390, height: 40 } } });
}

test('a size that is reported after its row has gone is ignored', async () => {
  expect(await reportSizeLate(RecyclingList)).not.toThrow();
  expect(await reportSizeLate(FlashList)).toThrow(ROW_IS_GONE);
});

// Found by a random search, in which about one such history in 9,000 failed.
const HISTORY = [
  range(8),
  range(8, 23),
  [8, ...range(10, 23)],
  [23, 8, ...range(10, 23)],
  [23, 8, 10, 11, ...range(13, 21), 22],
];

/** React draws again after such an error, so it is looked for where it is thrown. */
async function errorsAfter(List, [first, ...later]) {
  const { mock } = jest.spyOn(RecyclerViewManager.prototype, 'getLayout').mockClear();
  render(listOf(List, first));
  for (const rows of later) {
    await settle();
    screen.rerender(listOf(List, rows));
  }
  return mock.results.filter(({ type }) => type === 'throw').map(({ value }) => value.message);
}

test('no spare row is left past the end', async () => {
  expect(await errorsAfter(RecyclingList, HISTORY)).toEqual([]);
  expect(await errorsAfter(FlashList, HISTORY)).toEqual([ROW_IS_GONE]);
});
