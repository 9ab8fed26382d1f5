import { parseTime } from '../timeOfDay.js';

test.each([
  [
    '09:30',
    ['9:30', ' 09 : 30 ', '０９：３０', '0930', '930', '9.30', '9点30分', '9点半', '9:30 AM'],
  ],
  ['15:00', ['15:00', '15点', '下午3点', '下午15:00', '3 pm', '3:00pm']],
  ['00:05', ['0:05', '12:05 am']],
  ['12:00', ['12:00', '12 pm', '下午12点']],
  [null, ['', '9', '9:3', '24:00', '9:60', '13 am', '0 pm', '晚上12点', '上午3pm', 'noon']],
])('%s is read from every way of typing it', (time, spellings) => {
  expect(spellings.map(parseTime)).toEqual(spellings.map(() => time));
});
