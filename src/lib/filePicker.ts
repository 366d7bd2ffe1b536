import type { PickedFile } from '@data/adapters';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export async function pickFile(): Promise<PickedFile | null> {
  // File providers report GPX under many MIME types, so a filter would disable valid files.
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: file.size,
    // On iOS, `file.text()` rejects a whole file for one byte that is not valid UTF-8.
    readText: async () => new TextDecoder().decode(await file.bytes()),
  };
}
