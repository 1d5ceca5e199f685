// Checks what can be checked of the native builds without their SDKs. Run `npm run bundle` first.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const { dependencies } = require('../package.json');
const logins = require('../server/dev/fakes/logins.json');

const readText = filePath => readFileSync(filePath, 'utf8');
const listFiles = directory => readdirSync(directory, { recursive: true });

const autolinking = JSON.parse(
  execSync('react-native config', { encoding: 'utf8' }),
);
const nativePackages = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    listFiles(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

for (const platform of ['ios', 'android']) {
  test(`${platform}: every native dependency is autolinked`, () => {
    assert.deepEqual(
      nativePackages.filter(
        name => !autolinking.dependencies[name]?.platforms[platform],
      ),
      [],
    );
  });

  test(`${platform}: codegen accepts every native specification`, () => {
    const outputDirectory = `build/codegen/${platform}`;
    execSync(
      `react-native codegen --platform ${platform} --outputPath ${outputDirectory}`,
    );
    assert.ok(
      existsSync(outputDirectory) && listFiles(outputDirectory).length > 0,
    );
  });

  test(`${platform}: the release bundle has no module from a dev directory`, () => {
    const { sections } = JSON.parse(readText(`build/${platform}/index.js.map`));
    const sources = sections
      .flatMap(section => section.map.sources)
      .map(source => path.relative('.', source));
    assert.ok(sources.includes('index.js'));
    assert.deepEqual(
      sources.filter(source => /^(server[\\/])?dev[\\/]/.test(source)),
      [],
    );
  });

  test(`${platform}: the release bundle has no test login`, () => {
    const bundle = readText(`build/${platform}/index.js`);
    const secrets = [
      logins.password,
      ...Object.values(logins.devices).map(device => device.secret),
    ];
    assert.deepEqual(
      secrets.filter(secret => bundle.includes(secret)),
      [],
    );
  });
}

test('ios: every font is a resource of the Xcode project', () => {
  const project = readText('ios/Dayward.xcodeproj/project.pbxproj');
  const fonts = listFiles('src/assets').filter(file => file.endsWith('.ttf'));
  assert.deepEqual(
    fonts.filter(
      font => !project.includes(`${path.basename(font)} in Resources`),
    ),
    [],
  );
});

test('android: the app and its libraries request only the permissions in use', () => {
  const elements = [
    'android/app',
    ...nativePackages.map(name => `node_modules/${name}/android`),
  ]
    .map(directory => `${directory}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(file => readText(file).match(/<uses-permission[^>]*>/g) ?? []);
  const toNames = list =>
    new Set(list.map(element => /permission\.(\w+)/.exec(element)[1]));
  const removedNames = toNames(
    elements.filter(element => element.includes('tools:node="remove"')),
  );
  assert.deepEqual([...toNames(elements).difference(removedNames)].sort(), [
    'ACCESS_LOCAL_NETWORK',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
  ]);
});
