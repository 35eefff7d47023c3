import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import { trimCacheFolder } from '../lib/cacheFolder';

let hasTrimmed = false;

/** iOS tells a file's type from its name. */
function extensionOf(url: string): string {
  return /\.(m4a|mp3)(\?|$)/.exec(url)?.[1] ?? 'wav';
}

/** The address of the file on this device, downloaded if this is its first use. */
export async function fetchAudio(url: string): Promise<string> {
  const folder = new Directory(Paths.cache, 'sounds');
  const name = await digestStringAsync(CryptoDigestAlgorithm.SHA256, url);
  const file = new File(folder, `${name}.${extensionOf(url)}`);
  if (file.exists) return file.uri;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  folder.create({ intermediates: true, idempotent: true });
  if (!hasTrimmed) trimCacheFolder(folder);
  hasTrimmed = true;
  file.write(bytes);
  return file.uri;
}

let finishCurrent: (() => void) | undefined;

export function stopAudio(): void {
  finishCurrent?.();
}

/** Resolves when the sound ends or is stopped. Each has its own player: iOS swaps a player's source late. */
export function playAudio(uri: string): Promise<void> {
  const player = createVideoPlayer(uri);
  player.audioMixingMode = 'duckOthers';
  return new Promise((resolve, reject) => {
    const listening = [
      player.addListener('playToEnd', () => finish()),
      player.addListener('statusChange', ({ error }) => error && finish(new Error(error.message))),
    ];
    function finish(error?: Error): void {
      finishCurrent = undefined;
      for (const subscription of listening) subscription.remove();
      player.pause();
      player.release();
      if (error) reject(error);
      else resolve();
    }
    finishCurrent = finish;
    player.play();
  });
}
