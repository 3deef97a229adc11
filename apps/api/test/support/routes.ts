/** Every operation in the server's OpenAPI document, named as `GET /posts/{id}`. */
export async function routesOf(api) {
  const { paths } = (await api.stranger.get('/docs-json').expect(200)).body;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      name: `${method.toUpperCase()} ${path}`,
      method,
      path,
    })),
  );
}

/** Every address that the path gives with the values that `valuesOf(name)` has for its parameters. */
export function addressesOf(path: string, valuesOf: (name: string) => string[]): string[] {
  const [parameter, name] = /\{(\w+)\}/.exec(path) ?? [];
  if (!parameter) return [path];
  return valuesOf(name).flatMap((value) =>
    addressesOf(path.replace(parameter, encodeURIComponent(value)), valuesOf),
  );
}
