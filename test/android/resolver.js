const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and both libraries need their own.
module.exports = (request, options) => {
  // sodium-native, which stands in for the phone's binding, loads only under `node`.
  const conditions = request === 'require-addon' ? ['node', 'require'] : options.conditions;
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, { extensions }) =>
      resolveReactNative(path, { ...options, conditions, extensions }),
  });
};
