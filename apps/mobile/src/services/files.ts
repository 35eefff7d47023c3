import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportFolder } from './fileCopies';

export interface PickedFile {
  name: string;
  size: number;
  /** Ready to be appended to a FormData. */
  content: Blob;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Undefined when the learner cancels. Any type may be chosen, since chat apps mislabel CSV files. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  // React Native's FormData takes a file by its address. The name is ours, as Android refuses some in a header.
  const content = { uri: asset.uri, name: 'upload', type: 'application/octet-stream' } as unknown as Blob;
  return { name: asset.name, size: asset.size ?? 0, content };
}

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(exportFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
