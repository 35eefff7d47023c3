const PROFILES = {
  development: { nameSuffix: ' (dev)', allowsHttp: true },
  preview: { nameSuffix: ' (preview)', allowsHttp: true },
  production: { nameSuffix: '', allowsHttp: false },
};

function readProfile({
  APP_PROFILE: name = 'development',
  BUILD_NUMBER: build,
  EXPO_PUBLIC_API_URL: server,
}) {
  if (!Object.hasOwn(PROFILES, name))
    throw new Error(`APP_PROFILE must be one of ${Object.keys(PROFILES).join(', ')}.`);
  const buildNumber = build ?? (name === 'production' ? '' : '1');
  if (!/^[1-9]\d*$/.test(buildNumber))
    throw new Error('BUILD_NUMBER must be a whole number above that of the last upload to a store.');
  return { name, buildNumber, server, ...PROFILES[name] };
}

function checkServerAddress({ server = '', allowsHttp }) {
  const protocols = allowsHttp ? ['http:', 'https:'] : ['https:'];
  if (URL.canParse(server) && protocols.includes(new URL(server).protocol)) return;
  const starts = protocols.map((protocol) => `${protocol}//`).join(' or ');
  throw new Error(`EXPO_PUBLIC_API_URL must be the server's address, starting with ${starts}`);
}

module.exports = { checkServerAddress, readProfile };
