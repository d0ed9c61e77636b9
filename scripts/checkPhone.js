// What can be checked of the phone apps without a native toolchain.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const scratch = mkdtempSync(join(tmpdir(), 'pilates-phone-'));
const hermesBuild = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const hermesc = resolve('node_modules/hermes-compiler/hermesc', hermesBuild, 'hermesc');
const cli = resolve('node_modules/react-native/cli.js');
const reactNative = (...args) => execFileSync(process.execPath, [cli, ...args], { cwd: 'app', encoding: 'utf8' });

try {
  const { dependencies } = JSON.parse(reactNative('config'));
  for (const platform of ['ios', 'android']) {
    const linked = Object.values(dependencies).filter(({ platforms }) => platforms[platform]);
    if (linked.length === 0) throw new Error(`Autolinking found no native module for ${platform}`);
    const bundle = join(scratch, `${platform}.js`);
    reactNative(
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundle,
    );
    execFileSync(hermesc, ['-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    reactNative('codegen', '--platform', platform, '--outputPath', join(scratch, platform));
    console.log(`${platform}: bundled, compiled by hermesc, code generated, ${linked.length} native modules linked`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
