import type { z } from 'zod';

/** A `contributor` is a member with a profile, a confirmed address and no pending deletion. */
export type Access = 'public' | 'member' | 'contributor' | 'moderator';

export interface Upload {
  /** What refusals call the file, such as `image`. */
  noun: string;
  maxBytes: number;
}

export const tooLargeMessage = ({ noun, maxBytes }: Upload) =>
  `The ${noun} is too large. It can have at most ${maxBytes / 2 ** 20} MB`;

/** One HTTP route. The API's controller, the app's client and OpenAPI are all made from it. */
export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** From the root, such as `/posts/:id`. */
  path: `/${string}`;
  /** `member` unless given. */
  access?: Access;
  /** Only for the path's parameters that are not UUIDs. */
  params?: Record<string, z.ZodType>;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with one file in the field `file`. */
  upload?: Upload;
  /** The JSON answer. */
  answer?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** 200 unless given, or 204 for a route that answers nothing. */
  status?: number;
}

export const route = <const Route extends RouteDefinition>(definition: Route): Route => definition;

export const statusOf = ({ status, answer, produces }: RouteDefinition) =>
  status ?? (answer || produces ? 200 : 204);

export const PATH_PARAMETER = /:(\w+)/g;

export const parameterNames = (path: string) =>
  path.match(PATH_PARAMETER)?.map((name) => name.slice(1)) ?? [];

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(PATH_PARAMETER, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

type ParameterName<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParameterName<Tail>
    : Rest
  : never;

export type PathParams<Route extends RouteDefinition> = {
  [Name in ParameterName<Route['path']>]: Route extends { params: Record<Name, infer Schema> }
    ? z.output<Schema>
    : string;
};

export type Answer<Route> = Route extends { answer: infer Schema } ? z.output<Schema> : void;

/** A schema that converts a query's text accepts `unknown`, so the caller gives what it converts to. */
type QueryValue<Given, Parsed> = unknown extends Given ? Parsed : Given;

type QueryOf<Input, Output> = {
  [Name in keyof Input]?: QueryValue<Input[Name], Name extends keyof Output ? Output[Name] : string>;
} & { [Name in keyof Input as undefined extends Input[Name] ? never : Name]: Input[Name] };

export type QueryInput<Route> = Route extends { query: infer Schema }
  ? QueryOf<z.input<Schema>, z.output<Schema>>
  : never;

/** `{ [Name]: Value }`, which may be left out when nothing in it is required. */
type Part<Name extends string, Value> = [Value] extends [never]
  ? { [Key in Name]?: never }
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

type BodyInput<Route> = Route extends { upload: Upload }
  ? FormData
  : Route extends { body: infer Schema }
    ? z.input<Schema>
    : never;

/** What a client sends to a route. */
export type RouteRequest<Route extends RouteDefinition> = Part<'params', PathParams<Route>> &
  Part<'query', QueryInput<Route>> &
  ([BodyInput<Route>] extends [never] ? { body?: never } : { body: BodyInput<Route> });
