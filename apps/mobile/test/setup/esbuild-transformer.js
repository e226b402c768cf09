const { transformSync } = require('esbuild');

module.exports = {
  /**
   * Jest's transformer hook, which converts one module to CommonJS.
   * @param {string} sourceText
   * @param {string} sourcefile
   */
  process(sourceText, sourcefile) {
    const loader = /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx';
    return transformSync(sourceText, { sourcefile, loader, format: 'cjs', jsx: 'automatic', sourcemap: true });
  },
};
