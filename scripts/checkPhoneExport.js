// Checks the output of `expo export --source-maps --dump-assetmap`. Usage: checkPhoneExport.js <directory>
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

// The app's own fonts are embedded in the native projects. On Android, expo-router imports this font unconditionally.
const LIBRARY_FONT_NAMES = ['MaterialSymbols_400Regular'];
const FONT_EXTENSIONS = ['ttf', 'otf'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e)\//;
const MAX_BUNDLE_SIZE_MB = 6.5;

const exportDirectory = process.argv[2];

function readExportedJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

function checkBundle(platform) {
  const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson(`${bundle}.map`);

  assert.equal(path.extname(bundle), '.hbc', `${bundle} is not Hermes bytecode`);
  assert.ok(sources.includes('/index.js'), `${bundle} does not contain /index.js`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `${bundle} contains ${developmentSources.join(', ')}`);

  const sizeMb = fs.statSync(path.join(exportDirectory, bundle)).size / 1e6;
  assert.ok(sizeMb <= MAX_BUNDLE_SIZE_MB, `${bundle} size ${sizeMb} exceeds ${MAX_BUNDLE_SIZE_MB} MB`);
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, no development code`);
}

function checkFonts() {
  const fontNames = Object.values(readExportedJson('assetmap.json'))
    .filter((asset) => FONT_EXTENSIONS.includes(asset.type))
    .map((asset) => asset.name)
    .sort();

  assert.deepEqual(fontNames, LIBRARY_FONT_NAMES);
  console.log(`fonts: ${fontNames.join(', ')}`);
}

checkBundle('ios');
checkBundle('android');
checkFonts();
