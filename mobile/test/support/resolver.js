const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

/** Resolves react-native-worklets to its JavaScript implementation, as its Jest guide requires. */
module.exports = function resolveModule(request, options) {
  const isWorkletsModule = [request, options.basedir].some((path) =>
    path.includes('react-native-worklets'),
  );
  const extensions = isWorkletsModule
    ? options.extensions?.filter((extension) => !extension.includes('native'))
    : options.extensions;
  return resolveReactNativeModule(request, { ...options, extensions });
};
