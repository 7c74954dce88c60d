const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parse } = require('@bacons/xcode/json');

const APP_GROUP = 'group.app.daynotch';
const PLUGINS_DESTINATION = 13;

const readProjectFile = filePath => readFileSync(path.join('ios', filePath), 'utf8');
const { objects, rootObject } = parse(readProjectFile('Daynotch.xcodeproj/project.pbxproj'));
const resolveIds = ids => ids.map(id => objects[id]);

const targets = resolveIds(objects[rootObject].targets);
const [app, extension] = targets;

function listPhaseFiles(target, isExpectedPhase) {
  return resolveIds(target.buildPhases)
    .filter(isExpectedPhase)
    .flatMap(phase => resolveIds(phase.files))
    .map(buildFile => path.basename(objects[buildFile.fileRef].path))
    .sort();
}

assert.deepEqual(
  targets.map(target => target.name),
  ['Daynotch', 'DaynotchWidgets'],
);
assert.ok(
  resolveIds(app.dependencies).some(dependency => objects[dependency.target] === extension),
  'The app target must depend on the widget extension',
);
assert.deepEqual(
  listPhaseFiles(app, phase => phase.dstSubfolderSpec === PLUGINS_DESTINATION),
  ['DaynotchWidgets.appex'],
  'The app target must embed the widget extension',
);
assert.match(
  readProjectFile('Daynotch/Info.plist'),
  /<key>UIApplicationSceneManifest<\/key>/,
  'An app built with the iOS 27 SDK needs a scene manifest to launch',
);

for (const target of targets) {
  assert.deepEqual(
    listPhaseFiles(target, phase => phase.isa === 'PBXSourcesBuildPhase'),
    readdirSync(path.join('ios', target.name))
      .filter(fileName => /\.(swift|mm)$/.test(fileName))
      .sort(),
    `${target.name} must compile exactly the source files in its directory`,
  );
  const { buildConfigurations } = objects[target.buildConfigurationList];
  for (const { name, buildSettings } of resolveIds(buildConfigurations)) {
    assert.match(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, /^app\.daynotch(\.|$)/);
    assert.ok(
      readProjectFile(buildSettings.CODE_SIGN_ENTITLEMENTS).includes(`>${APP_GROUP}<`),
      `The ${name} entitlements of ${target.name} must list ${APP_GROUP}`,
    );
  }
}
