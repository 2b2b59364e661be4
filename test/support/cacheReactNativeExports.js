const reactNative = require('react-native');

// Each export is a getter that calls `require`, which under Jest resolves its path again on every render.
for (const [name, { get: loadExport }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let cachedExport;
  if (loadExport) Reflect.defineProperty(reactNative, name, { get: () => (cachedExport ??= loadExport()) });
}
