const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const glyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const subsetFont = require('subset-font');

/** Any quoted word that is an icon's name counts, so a name must be written out in full. */
function glyphsNamedIn(folder) {
  const words = readdirSync(folder, { recursive: true })
    .filter(file => /\.tsx?$/.test(file))
    .flatMap(
      file =>
        readFileSync(join(folder, file), 'utf8').match(
          /(?<=['"`])[a-z0-9-]+(?=['"`])/g,
        ) ?? [],
    );
  const named = new Set(words);
  return Object.entries(glyphs).filter(([name]) => named.has(name));
}

/** Cuts the icon font and its list of names down to the icons that the source uses. */
module.exports = async function iconSubsetLoader(content) {
  const { source } = this.getOptions();
  this.addContextDependency(source);
  const used = glyphsNamedIn(source);
  return this.resourcePath.endsWith('.json')
    ? JSON.stringify(Object.fromEntries(used))
    : subsetFont(
        content,
        String.fromCodePoint(...used.map(([, code]) => code)),
      );
};

module.exports.raw = true;
