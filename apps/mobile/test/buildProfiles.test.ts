import { checkServerAddress, readProfile } from '../config/profiles';

const PRODUCTION = { APP_PROFILE: 'production', BUILD_NUMBER: '3' };

test.each([
  [{ APP_PROFILE: 'release' }, 'APP_PROFILE must be one of development, preview, production'],
  [{ APP_PROFILE: 'production' }, 'BUILD_NUMBER must be'],
  [{}, 'EXPO_PUBLIC_API_URL must be'],
  [{ EXPO_PUBLIC_API_URL: 'localhost:4600' }, 'starting with http:// or https://'],
  [{ ...PRODUCTION, EXPO_PUBLIC_API_URL: 'http://learn.example.com' }, 'starting with https://'],
])('a phone build with the settings %j is refused, naming the one at fault', (settings, message) => {
  expect(() => checkServerAddress(readProfile(settings))).toThrow(message);
});
