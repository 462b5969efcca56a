import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { Files } from '../files';
import { deleteIfThere } from './folders';

/** Any type can be picked, since providers label .sqlite and .csv inconsistently. The content decides. */
export const pick: Files['pick'] = async (maxBytes) => {
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = result.canceled ? undefined : result.assets[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return copy.size > maxBytes ? 'tooLarge' : { name: asset.name, bytes: await copy.bytes() };
  } finally {
    deleteIfThere(copy);
  }
};
