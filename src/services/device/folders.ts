import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Out of the user's sight. On iOS the Files app shows all of Documents, so there it is under Library. */
export function privateFolder(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Sevenpoint')
    : new Directory(Paths.document, 'Sevenpoint');
}
