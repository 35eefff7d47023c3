function newPhone() {
  return {
    language: 'en',
    isOnline: true,
    /** AsyncStorage and the keychain. Both outlast a relaunch. */
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
    failsToRead: false,
    failsToWrite: false,
    /** Called with the keys of each read, which waits for it and fails with it. */
    beforeRead: undefined,
    notifications: {
      status: 'unasked',
      answer: 'allowed',
      asked: 0,
      scheduled: new Map(),
      launchedBy: undefined,
    },
    openedSettings: 0,
    /** The settings with which Android's time picker was last opened. */
    timeDialog: undefined,
    /** What Apple's sheet answers: a credential, or an error. */
    apple: {
      identityToken: 'apple-identity',
      authorizationCode: 'apple-code',
      fullName: { givenName: 'first' },
    },
    hasFirebase: false,
    crashReports: [],
    /** The running app's subscriptions, by event. */
    listeners: new Map<string, Set<(event?) => unknown>>(),
  };
}

/** The device under the app. Set its fields before or during a test. */
export const phone = newPhone();

export function resetPhone() {
  Object.assign(phone, newPhone());
}

export function listen(event: string, listener) {
  const listeners = phone.listeners.get(event) ?? new Set();
  phone.listeners.set(event, listeners.add(listener));
  return () => void listeners.delete(listener);
}

export function listenersOf(event: string) {
  return [...(phone.listeners.get(event) ?? [])];
}

export function emit(event: string, payload?: unknown) {
  for (const listener of listenersOf(event)) listener(payload);
}
