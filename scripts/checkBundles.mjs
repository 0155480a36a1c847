// Builds both release bundles, compiles them with Hermes and checks that no development code ships.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERNS = [/^dev\//, /^test\//, /(^|\/)node_modules\/react-native-web\//];
const HERMESC_PATH_BY_HOST = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const projectDirectory = path.resolve(import.meta.dirname, '..');

function resolvePackageFile(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function runCommand(executable, commandArguments) {
  execFileSync(executable, commandArguments, {cwd: projectDirectory, stdio: 'inherit'});
}

function buildBundle(platform) {
  const outputDirectory = path.join(projectDirectory, 'build', 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;

  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also pass Hermes an unminified bundle.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return {bundlePath, sourceMapPath};
}

function compileBundle(bundlePath) {
  const hermescPath = resolvePackageFile('hermes-compiler', HERMESC_PATH_BY_HOST[process.platform]);
  const bytecodePath = `${bundlePath}.hbc`;
  // -w suppresses the warnings about globals that React Native defines at run time.
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function findForbiddenSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => path.relative(projectDirectory, source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(source)));
}

for (const platform of PLATFORMS) {
  const {bundlePath, sourceMapPath} = buildBundle(platform);
  const bytecodePath = compileBundle(bundlePath);
  const forbiddenSources = findForbiddenSources(sourceMapPath);

  if (forbiddenSources.length > 0) {
    console.error(`${platform}: the release bundle contains development sources:`);
    console.error(forbiddenSources.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(
      `${platform}: OK, ${Math.round(statSync(bytecodePath).size / 1024)} KiB of bytecode`,
    );
  }
}
