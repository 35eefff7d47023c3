declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

/** Empty for the web app, which the server itself serves. */
export const serverAddress = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

/** The API gives media addresses relative to the server. */
export function mediaUrl(url: string): string {
  return url.startsWith('/') ? serverAddress + url : url;
}
