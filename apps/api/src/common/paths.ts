import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Found through the package, so that it is the same for the bundle and for tests that import the source.
const apiFolder = dirname(createRequire(import.meta.url).resolve('#package'));

export const API_BUILD_FOLDER = join(apiFolder, 'dist');
export const WEB_BUILD_FOLDER = join(apiFolder, '../mobile/dist');
