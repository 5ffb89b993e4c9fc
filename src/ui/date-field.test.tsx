import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { chooseDay, tap } from '@/testing/phone/app';
import { device } from '@/testing/phone/device';

import { DateField } from './date-field';

test('an open calendar outlasts a render of its form, and reports the day that is chosen', async () => {
  const onChange = jest.fn();
  const field = () => <DateField label="Date" value="2026-07-20" onChange={(date) => onChange(date)} />;
  await render(field());
  await tap(/^Date, /);
  await screen.rerender(field());
  await chooseDay(new Date(2026, 7, 3, 12));
  expect(device.dateDialogs).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(onChange.mock.calls).toEqual([['2026-08-03']]);
});
