// Builds each platform's release bundle and compiles it to Hermes bytecode, as the native builds do.
const { execFileSync, execSync } = require('node:child_process');
const { mkdirSync, statSync } = require('node:fs');

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = require.resolve(
  `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
);

for (const platform of ['ios', 'android']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, { recursive: true });
  execSync(
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
    { stdio: 'inherit' },
  );
  execFileSync(
    hermesc,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
