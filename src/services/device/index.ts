import type { Services } from '../services';
import { databases } from './databases';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { shell } from './shell';

export const deviceServices: Services = { databases, files, dateTimePicker, shell };
