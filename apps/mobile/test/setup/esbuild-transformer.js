const { transformSync } = require('esbuild');

/** @type {import('@jest/transform').SyncTransformer} */
module.exports = {
  process(sourceText, sourcefile) {
    const loader = /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx';
    return transformSync(sourceText, { sourcefile, loader, format: 'cjs', jsx: 'automatic', sourcemap: true });
  },
};
