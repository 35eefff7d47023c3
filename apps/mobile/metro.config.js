const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up does not pay for screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// On the web axios resolves to its many source files. Its one-file build is smaller, and starts sooner.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' && name === 'axios' ? 'axios/dist/browser/axios.cjs' : name,
    platform,
  );

// The address is compiled in, and Metro's cache would otherwise keep the one before it.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
