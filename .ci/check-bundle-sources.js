// Takes the source maps of one release, and fails when they list a development module.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_MODULE = /^(dev|e2e|bench|src\/test-utils)\/|^src\/.*__tests__\//;

function listSources(mapPath) {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  return sources.map(source => path.relative('.', path.resolve(path.dirname(mapPath), source)));
}

const sources = process.argv.slice(2).flatMap(listSources);
assert.ok(sources.includes('App.tsx'), 'The source maps must list App.tsx');
assert.deepEqual(
  sources.filter(source => DEVELOPMENT_MODULE.test(source)),
  [],
);
console.log(`${sources.length} modules, none of them for development`);
