import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Files } from '../files';
import { pick } from './filePicker';
import { privateFolder, sandboxFolder } from './folders';
import { mail, share, sweep } from './outgoing';
import { pickFolder, rememberedFolder } from './pickedFolder';
import { pageSetup, print } from './printer';

const backupFolder =
  Platform.OS === 'android'
    ? { openBackupFolder: rememberedFolder, chooseBackupFolder: pickFolder }
    : { openBackupFolder: async () => sandboxFolder(() => Paths.document) };

export const files: Files = { privateFolder, ...backupFolder, pick, mail, share, pageSetup, print, sweep };
