// Runs autolinking and codegen, and compares our module with the interfaces that codegen writes.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const outputDirectory = process.argv[2];

function runCli(...args) {
  return execFileSync('npx', ['react-native', ...args], { encoding: 'utf8' });
}

function findGeneratedFile(fileName) {
  const filePaths = readdirSync(outputDirectory, { recursive: true });
  const filePath = filePaths.find(candidate => path.basename(candidate) === fileName);
  assert.ok(filePath, `Codegen did not write ${fileName}`);
  return path.join(outputDirectory, filePath);
}

function listMethodNames(filePath, pattern) {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(([, name]) => name).sort();
}

const config = JSON.parse(runCli('config'));
assert.equal(config.project.android.applicationId, 'app.daynotch');
assert.match(config.project.ios.xcodeProject.name, /^Daynotch\./);

const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android/build.gradle`),
);
for (const name of nativePackages) {
  const platforms = config.dependencies[name]?.platforms;
  assert.ok(platforms?.android && platforms.ios, `${name} is not autolinked on both platforms`);
}

// Notifee looks this getter up by reflection and loses its Android events without it.
const entryPointSource = readFileSync(
  'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/defaults/DefaultNewArchitectureEntryPoint.kt',
  'utf8',
);
assert.ok(
  /va[lr] bridgelessEnabled/.test(entryPointSource),
  'Notifee needs the bridgelessEnabled getter of React Native',
);

runCli('codegen', '--source', 'app', '--outputPath', outputDirectory);
const expectedMethods = listMethodNames(
  findGeneratedFile('NativeDaynotchSystemSpec.java'),
  /abstract \w+ (\w+)\(/g,
);
assert.deepEqual(
  listMethodNames(
    'android/app/src/main/java/app/daynotch/DaynotchSystemModule.kt',
    /override fun (\w+)/g,
  ),
  expectedMethods,
);
assert.deepEqual(
  listMethodNames('ios/Daynotch/DaynotchSystemModule.mm', /^- \([\w *]+\)(\w+)/gm),
  expectedMethods,
);
