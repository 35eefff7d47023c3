/** expo-localization's web build also loads number and currency data, which delays the first screen. */
export function deviceLanguageCode(): string | null | undefined {
  return navigator.language.split('-')[0];
}
