// Fails if feature directories import each other in a cycle. ESLint's import/no-cycle finds only
// cycles between files, and ignores type-only imports.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import typescript from 'typescript';

const FEATURE_ROOTS = ['mobile/src/features', 'server/src/features'];

interface FeatureImport {
  filePath: string;
  sourceFeature: string;
  targetFeature: string;
}

/** Returns the directory directly under `root` that holds `filePath`, or `..` if none does. */
function getFeatureName(root: string, filePath: string): string {
  return path.relative(root, filePath).split(path.sep)[0] ?? '';
}

function listImportedPaths(filePath: string): string[] {
  const { importedFiles } = typescript.preProcessFile(readFileSync(filePath, 'utf8'));

  return importedFiles
    .filter(({ fileName }) => fileName.startsWith('.'))
    .map(({ fileName }) => path.join(path.dirname(filePath), fileName));
}

function listFeatureImports(root: string): FeatureImport[] {
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => /\.tsx?$/.test(relativePath))
    .map((relativePath) => path.join(root, relativePath))
    .flatMap((filePath) =>
      listImportedPaths(filePath).map((importedPath) => ({
        filePath,
        sourceFeature: getFeatureName(root, filePath),
        targetFeature: getFeatureName(root, importedPath),
      })),
    )
    .filter(({ sourceFeature, targetFeature }) => sourceFeature !== targetFeature);
}

/** Returns the imports that form one cycle, found by depth-first search, or null. */
function findCycle(imports: FeatureImport[]): FeatureImport[] | null {
  const visitedFeatures = new Set<string>();

  function visitFeature(feature: string, importChain: FeatureImport[]): FeatureImport[] | null {
    const cycleStartIndex = importChain.findIndex(({ sourceFeature }) => sourceFeature === feature);
    if (cycleStartIndex >= 0) {
      return importChain.slice(cycleStartIndex);
    }
    if (visitedFeatures.has(feature)) {
      return null;
    }

    visitedFeatures.add(feature);
    const cycles = imports
      .filter(({ sourceFeature }) => sourceFeature === feature)
      .map((nextImport) => visitFeature(nextImport.targetFeature, [...importChain, nextImport]));
    return cycles.find(Boolean) ?? null;
  }

  return imports.map(({ sourceFeature }) => visitFeature(sourceFeature, [])).find(Boolean) ?? null;
}

for (const root of FEATURE_ROOTS) {
  const cycle = findCycle(listFeatureImports(root));

  if (cycle) {
    console.error(`The directories in ${root} import each other in a cycle:`);
    for (const { filePath, sourceFeature, targetFeature } of cycle) {
      console.error(`  ${sourceFeature} -> ${targetFeature} (${filePath})`);
    }
    process.exitCode = 1;
  }
}
