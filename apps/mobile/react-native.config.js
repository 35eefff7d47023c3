const { FIREBASE_PACKAGES, hasFirebase } = require('./config/firebase');

// Linked without its files, Firebase fails the build or the launch.
const unlinked = hasFirebase ? [] : FIREBASE_PACKAGES;

module.exports = {
  dependencies: Object.fromEntries(
    unlinked.map((name) => [name, { platforms: { android: null, ios: null } }]),
  ),
};
