import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|test|__tests__)\//;

function checkBundle(platform: string): void {
  const directory = path.join('mobile/dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `${directory} has no Hermes bundle`);
  const bundlePath = path.join(directory, bundleName);

  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const projectSources = sourceMap.sources.filter((source) => !source.includes('node_modules/'));
  assert(
    projectSources.some((source) => source.endsWith('createApp.tsx')),
    `The ${platform} source map does not list the project's modules`,
  );
  assert.deepEqual(
    projectSources.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  );

  const byteCount = statSync(bundlePath).size;
  assert(
    byteCount < MAX_BYTECODE_BYTES,
    `The ${platform} bundle has ${byteCount} bytes, above the limit of ${MAX_BYTECODE_BYTES}`,
  );
  console.log(`${platform}: ${byteCount} bytes of bytecode, no development code`);
}

checkBundle('android');
checkBundle('ios');
