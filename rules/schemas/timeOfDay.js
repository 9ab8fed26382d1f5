import { parseTime } from '../timeOfDay.js';
import { readWith } from './fields.js';

export const timeOfDay = readWith(parseTime, 'bad_time');
