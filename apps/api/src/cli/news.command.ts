import { feedAddressSchema, newsSourceFormSchema } from '@investor-network/contract/news';
import type { INestApplicationContext } from '@nestjs/common';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import { causeOf, OperatorError } from '../common/operator-error';
import { Settings } from '../common/settings';
import type { AddCommands, CommandContext } from './command-context';

const checkedBy = (schema: z.ZodType<string>) => (typed: string) => {
  const { data, error } = schema.safeParse(typed);
  if (error) throw new InvalidArgumentError(`${error.issues[0]?.message}.`);
  return data;
};

const baseUrlOption = new Option(
  '--base-url <url>',
  'where the files came from, for relative links',
).argParser(checkedBy(feedAddressSchema));

interface ImportOptions {
  source: string;
  baseUrl?: string;
}

function failIfAny(failures: number, inputs: string[]): void {
  if (failures > 0) throw new OperatorError(`${failures} of ${inputs.length} could not be read.`);
}

async function download(url: string) {
  const { OutboundHttp } = await import('../common/outbound-http');
  const { FeedFetcher } = await import('../news/polling/feed-fetcher');
  const settings = new Settings(process.env);
  const fetcher = new FeedFetcher(new OutboundHttp(settings), settings);
  return (await fetcher.fetch(url, { maySearchPage: true })).entries ?? [];
}

async function preview(inputs: string[], baseUrl: string | undefined, context: CommandContext) {
  const { readFeedFile } = await import('../news/reading/read-file');
  const { previewFeeds } = await import('../news/stories/preview');
  const readings = [];
  for (const file of inputs) {
    try {
      const entries = await (/^https?:\/\//i.test(file)
        ? download(file)
        : readFeedFile(context.resolvePath(file), baseUrl));
      if (entries.length === 0) context.printError(`${file} lists no items.`);
      readings.push({ file, entries });
    } catch (error) {
      readings.push({ file, entries: [], error: causeOf(error) });
    }
  }
  const previews = previewFeeds(
    readings.map(({ entries }) => entries),
    new Date(),
  );
  readings.forEach(({ file, error }, position) => {
    if (error) context.print(JSON.stringify({ file, error }));
    for (const item of previews[position] ?? []) context.print(JSON.stringify({ file, ...item }));
  });
  failIfAny(readings.filter(({ error }) => error).length, inputs);
}

async function importFiles(
  files: string[],
  { source: name, baseUrl }: ImportOptions,
  services: INestApplicationContext,
  context: CommandContext,
) {
  const { readFeedFile } = await import('../news/reading/read-file');
  const { Sources } = await import('../news/sources/sources');
  const { Ingestion } = await import('../news/stories/ingestion');
  const source = await services.get(Sources).named(name);
  let [failures, isBacklog] = [0, false];
  for (const file of files) {
    const entries = await readFeedFile(context.resolvePath(file), baseUrl ?? source.url ?? undefined).catch(
      (error: unknown) => {
        failures++;
        context.printError(`${file}: ${causeOf(error)}.`);
      },
    );
    if (!entries) continue;
    const stored = await services.get(Ingestion).store(source.id, entries, { isBacklog });
    isBacklog = stored.wasBacklog;
    context.print(
      `${file}: ${entries.length} read, ${stored.stories} new, ${stored.merged} merged, ${stored.updated} updated, ${stored.leftOut} left out as not business news.`,
    );
  }
  failIfAny(failures, files);
}

export const addCommands: AddCommands = (program, context) => {
  const news = program.command('news').description('News feeds');

  news
    .command('preview <file-or-url...>')
    .description('Print a JSON line for each item as ingestion would read it. Needs no database')
    .addOption(baseUrlOption)
    .action((inputs: string[], { baseUrl }: { baseUrl?: string }) => preview(inputs, baseUrl, context));

  news
    .command('import <file...>')
    .description('Store feed files as a poll of the source would')
    .requiredOption(
      '--source <name>',
      'a listed source, or a new one',
      checkedBy(newsSourceFormSchema.shape.name),
    )
    .addOption(baseUrlOption)
    .action((files: string[], options: ImportOptions) =>
      context.withServices((services) => importFiles(files, options, services, context)),
    );

  news
    .command('retag')
    .description('Tag stored news again, keeping moderators’ corrections')
    .action(() =>
      context.withServices(async (services) => {
        const { Retagging } = await import('../news/stories/retagging');
        const { stories, changed } = await services.get(Retagging).retagAll();
        context.print(`Tagged ${stories} stories again; ${changed} changed.`);
      }),
    );
};
