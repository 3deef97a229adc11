import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';
import installed from '../../../../package.json' with { type: 'json' };
import { API_BUILD_FOLDER } from '../../src/common/paths';

const packageOf = (specifier: string) => /^(@[^/]+\/)?[^/]+/.exec(specifier)[0];

// A checkout has every workspace's libraries at hand, so nothing else would notice.
test('the built server imports only what its package installs', () => {
  const imported = readdirSync(API_BUILD_FOLDER)
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => ts.preProcessFile(readFileSync(join(API_BUILD_FOLDER, file), 'utf8')).importedFiles)
    .map(({ fileName }) => fileName)
    .filter((specifier) => !/^[.#]/.test(specifier) && !isBuiltin(specifier))
    .map(packageOf);
  // These are imported by the server, by a worker, and on first use.
  expect(imported).toEqual(expect.arrayContaining(['pg', 'sharp', 'minio']));
  expect(imported.filter((name) => !(name in installed.dependencies))).toEqual([]);
});
