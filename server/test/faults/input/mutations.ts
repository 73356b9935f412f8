/** Replaces the value at `path`. */
export interface Mutation {
  path: string[];
  value: unknown;
}

/** Lists the path of every property and array item in `value`, at any depth. */
export function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

export function applyMutation<Target>(target: Target, { path, value }: Mutation): Target {
  const copy = structuredClone(target);
  const parent = path.slice(0, -1).reduce((object, key) => object[key], Object(copy));
  parent[path.at(-1)!] = value;
  return copy;
}
