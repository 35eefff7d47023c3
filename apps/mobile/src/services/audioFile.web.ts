let playing: HTMLAudioElement | undefined;

/** The browser's own cache keeps the file. */
export async function fetchAudio(url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  await response.blob();
  return url;
}

export function stopAudio(): void {
  playing?.pause();
}

export function playAudio(uri: string): Promise<void> {
  const audio = (playing = new Audio(uri));
  return new Promise((resolve, reject) => {
    audio.onpause = () => resolve();
    audio.play().catch((error: DOMException) => (error.name === 'AbortError' ? resolve() : reject(error)));
  });
}
