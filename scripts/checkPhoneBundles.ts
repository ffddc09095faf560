import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_ANDROID_BYTECODE_BYTES = 6_000_000;
const PLATFORMS = ['android', 'ios'];
const NON_PRODUCTION_SOURCE = /^\/?(dev|e2e|tests|benchmarks|scripts)\//;

const outputDirectory = path.resolve('.output/phone');

function checkBundle(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) return [`${bundleDirectory} holds no .hbc file`];

  const bundlePath = path.join(bundleDirectory, bundleName);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);

  const findings = sources
    .filter((source) => NON_PRODUCTION_SOURCE.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  // Proves that the pattern above is matched against paths relative to the project root.
  if (!sources.includes('/context/AppRoot.tsx'))
    findings.push(`${platform} source map does not list /context/AppRoot.tsx`);
  if (platform === 'android' && size > MAX_ANDROID_BYTECODE_BYTES)
    findings.push(`android bytecode size ${size} exceeds ${MAX_ANDROID_BYTECODE_BYTES}`);
  return findings;
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

const findings = PLATFORMS.flatMap(checkBundle);
findings.forEach((finding) => console.error(finding));
process.exitCode = findings.length > 0 ? 1 : 0;
