// Checks the output of `expo export --source-maps`: no module from dev/, and a bounded size.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
const ENTRY_SOURCE = /^\/?app\/App\.tsx$/;
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|server)\/|\/node_modules\/(maplibre-gl|express)\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<TContent>(path: string): TContent {
  return JSON.parse(readFileSync(path, 'utf8')) as TContent;
}

function findViolations(bundlePath: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `contains the development module ${source}`);
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    violations.push(`has no source that matches ${ENTRY_SOURCE}, so its paths cannot be checked`);
  }
  const byteCount = statSync(bundlePath).size;
  console.log(`${bundlePath}: ${sources.length} modules, ${byteCount} bytes`);
  if (byteCount > MAX_BUNDLE_BYTES) violations.push(`exceeds ${MAX_BUNDLE_BYTES} bytes`);
  return violations;
}

const outputDirectory = process.argv[2] ?? 'dist';
const { fileMetadata } = readJson<ExportMetadata>(join(outputDirectory, 'metadata.json'));
for (const platform of ['ios', 'android'] as const) {
  for (const violation of findViolations(join(outputDirectory, fileMetadata[platform].bundle))) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
