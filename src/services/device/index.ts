import type { Services } from '../services';
import { databases } from './databases';
import { dateTimePicker } from './dateTimePicker';
import { shell } from './shell';

export const deviceServices: Services = { databases, dateTimePicker, shell };
