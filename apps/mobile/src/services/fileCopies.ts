import { Directory, Paths } from 'expo-file-system';

/** An export stays here after it is shared, since the receiving app reads it later. */
export const exportFolder = () => new Directory(Paths.cache, 'exports');

/** Erases the word lists that exporting and expo-document-picker have left on the device. */
export async function eraseFileCopies(): Promise<void> {
  for (const folder of [exportFolder(), new Directory(Paths.cache, 'DocumentPicker')]) {
    if (folder.exists) folder.delete();
  }
}
