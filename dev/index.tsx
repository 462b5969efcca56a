import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/createApp';
import { routes } from '../src/routes';
import { databases } from './standIns/databases';
import { dateTimePicker } from './standIns/dateTimePicker';
import { files } from './standIns/files';
import { shell } from './standIns/shell';

registerRootComponent(createApp({ databases, files, dateTimePicker, shell }, routes));
