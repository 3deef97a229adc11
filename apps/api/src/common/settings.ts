import { WEB_APP_PATH } from '@investor-network/contract/product';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export type Environment = Record<string, string | undefined>;

export const onOffSetting = z
  .stringbool({ error: 'must be on or off' })
  .optional()
  .transform((isOn) => isOn ?? true);

export const listSetting = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

export const addressSetting = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

export function wholeNumberSetting(min: number, max: number) {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

const IN_MEMORY = 'memory';

const coreSettings = z.object({
  PORT: wholeNumberSetting(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^(memory|postgres(ql)?:\/\/.*)$/, `must start with postgres:// or be "${IN_MEMORY}"`)
    .optional(),
  PUBLIC_URL: addressSetting
    .refine((url) => URL.parse(url)?.pathname === '/', 'must be an address without a path')
    .optional(),
  SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.string().optional(),
  TRUSTED_PROXIES: wholeNumberSetting(0, 10).optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('info'),
  RATE_LIMITS: onOffSetting,
  SAMPLE_CONTENT: onOffSetting,
});

export class Settings {
  readonly core: z.infer<typeof coreSettings>;
  readonly mode: 'local' | 'production';
  readonly dataDir: string;
  /** What lies in the data folder, unless a setting puts it elsewhere. */
  readonly paths: Record<'database' | 'files' | 'incoming' | 'secret', string>;
  /** Where people reach this server, without a final slash. In local mode it is settled on listening. */
  publicUrl: string;

  constructor(private readonly environment: Environment) {
    this.core = this.read(coreSettings);
    this.mode = this.core.PUBLIC_URL ? 'production' : 'local';
    this.dataDir = resolve(this.core.DATA_DIR);
    const inData = (name: string) => resolve(this.dataDir, name);
    this.paths = {
      database: inData('database'),
      files: inData('files'),
      incoming: inData('incoming'),
      secret: inData('secret'),
    };
    this.publicUrl = new URL(this.core.PUBLIC_URL ?? `http://localhost:${this.core.PORT}`).origin;
    if (this.isProduction) this.checkProduction();
  }

  get isProduction(): boolean {
    return this.mode === 'production';
  }

  get databaseKind(): 'server' | 'embedded' | 'memory' {
    if (!this.core.DATABASE_URL) return 'embedded';
    return this.core.DATABASE_URL === IN_MEMORY ? 'memory' : 'server';
  }

  /** The web address of a screen, such as `/projects/<id>`. */
  appLink(path: string): string {
    return `${this.publicUrl}${WEB_APP_PATH}${path}`;
  }

  /** Reads a feature's own settings. An empty value counts as unset; a bad one stops the start. */
  read<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
    const given = Object.entries(this.environment).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()] as const] : [],
    );
    const result = schema.safeParse(Object.fromEntries(given));
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new OperatorError(
      `Bad setting: ${[...(issue?.path.slice(0, 1) ?? []), issue?.message].join(' ')}.`,
    );
  }

  /** Stops the start in production unless all of these are set. */
  requireInProduction(names: string[]): void {
    const missing = names.filter((name) => !this.environment[name]?.trim());
    if (this.isProduction && missing.length > 0) {
      throw new OperatorError(`Production mode (PUBLIC_URL is set) also needs ${missing.join(', ')}.`);
    }
  }

  private checkProduction(): void {
    this.requireInProduction(['DATABASE_URL', 'SECRET', 'SMTP_URL', 'MAIL_FROM']);
    if (this.databaseKind === 'memory')
      throw new OperatorError('Bad setting: DATABASE_URL=memory is for local mode only.');
    if (!this.core.RATE_LIMITS)
      throw new OperatorError('Bad setting: RATE_LIMITS=off is for local mode only.');
  }
}
