// Fails when Kotlin or XML refers to a resource that the app does not define.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = 'android/app/src';

const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true });
const sourceText = filePaths
  .filter(filePath => /\.(kt|xml)$/.test(filePath))
  .map(filePath => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
  .join('\n');

/** `pattern` captures a resource's type and name. */
function listResources(text, pattern) {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

const definitions = new Set([
  ...listResources(filePaths.join('\n'), /\/res\/([a-z]+)[\w-]*\/(\w+)\./g),
  ...listResources(sourceText, /<(color|dimen|string|style) name="(\w+)"/g),
  ...listResources(sourceText, /"@\+(id)\/(\w+)"/g),
]);
const references = [
  ...listResources(sourceText, /[">]@([a-z]+)\/(\w+)/g),
  ...listResources(sourceText, /(?<![\w.])R\.(\w+)\.(\w+)/g),
];

// AppCompat defines the resources with the prefix abc_.
const undefinedResources = references.filter(
  resource => !definitions.has(resource) && !resource.includes('/abc_'),
);
assert.deepEqual(undefinedResources, []);
