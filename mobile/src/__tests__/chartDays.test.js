import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { LineChart } from '../components/charts/LineChart';
import { startTranslations } from '../i18n';
import { syncClock } from '../store/studioClock';

test('a chart names each day once across a change of the clocks', async () => {
  await startTranslations('en', () => {});
  syncClock({
    serverTime: '2026-03-31T12:00:00Z',
    utcOffsets: [
      { since: '2025-10-26T01:00:00Z', minutes: 0 },
      { since: '2026-03-29T01:00:00Z', minutes: 60 },
    ],
  });
  const points = [{ at: '2026-03-30T12:00:00Z', value: 120 }];
  render(
    <LineChart
      series={[{ name: 'Systolic', points }]}
      from="2026-03-28T00:00:00Z"
      to="2026-03-31T12:00:00Z"
    />,
  );
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 390 } } });

  const labels = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children);
  expect(labels.filter(label => /Mar/.test(label))).toEqual([
    '28 Mar',
    '29 Mar',
    '30 Mar',
    '31 Mar',
  ]);
});
