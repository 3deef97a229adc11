import { prepare } from './prepare.mjs';

prepare(process.argv[2] === 'start' ? ['api', 'web'] : ['api']);
// npm runs scripts from the project's root; file arguments are meant from where the user stands.
process.chdir(process.env.INIT_CWD ?? '.');
await import(new URL('../apps/api/dist/main.js', import.meta.url).href);
