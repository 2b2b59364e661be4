const { transformSync } = require('esbuild');

/** A Jest transformer for packages that need only their ES modules and JSX converted. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      sourcefile: sourcePath,
      sourcemap: true,
      format: 'cjs',
      loader: 'jsx',
      jsx: 'automatic',
    });
  },
};
