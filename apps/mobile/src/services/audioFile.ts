import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

let player: VideoPlayer | undefined;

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
  file.write(bytes);
  return file.uri;
}

let finishCurrent: (() => void) | undefined;

export function stopAudio(): void {
  player?.pause();
  finishCurrent?.();
}

/** Resolves when the sound ends or is stopped. */
export function playAudio(uri: string): Promise<void> {
  const current = (player ??= createVideoPlayer(null));
  current.audioMixingMode = 'duckOthers';
  return new Promise((resolve, reject) => {
    const listening = [
      current.addListener('playToEnd', () => current.currentTime > 0 && finish()),
      current.addListener('statusChange', ({ error }) => error && finish(new Error(error.message))),
    ];
    function finish(error?: unknown): void {
      for (const subscription of listening) subscription.remove();
      if (error) reject(error);
      else resolve();
    }
    finishCurrent = finish;
    current.replaceAsync(uri).then(() => finishCurrent === finish && current.play(), finish);
  });
}
