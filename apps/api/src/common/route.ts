import { idSchema } from '@investor-network/contract/fields';
import {
  parameterNames,
  statusOf,
  type Answer,
  type PathParams,
  type RouteDefinition,
} from '@investor-network/contract/route';
import {
  applyDecorators,
  createParamDecorator,
  Header,
  HttpCode,
  RequestMapping,
  RequestMethod,
  UseInterceptors,
  type ExecutionContext,
} from '@nestjs/common';
import { z } from 'zod';
import { access, Public, type Caller, type CallerRequest } from './access';
import { AuditInterceptor } from './audit/audit.interceptor';
import { receivedFile, ReceivesFile, type ReceivedFile } from './http/uploaded-files';
import { parseInput } from './validation';

type Parsed<Definition, Part extends string> =
  Definition extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

/** A handler's first parameter: the request, checked by the route's schemas. */
export interface Input<Definition extends RouteDefinition> {
  caller: Definition extends { access: 'public' } ? undefined : Caller;
  params: PathParams<Definition>;
  query: Parsed<Definition, 'query'>;
  body: Parsed<Definition, 'body'>;
  file: Definition extends { upload: object } ? ReceivedFile : undefined;
}

/** An answer that is already JSON, as when the database builds it. It is sent as it is. */
export type JsonText = string & { readonly isJson: true };

/** A route that answers no JSON may return a file, or what `@Logged` needs to name the subject. */
type Result<Definition> = Definition extends { answer: z.ZodType } ? Answer<Definition> | JsonText : unknown;

type Handler<Definition extends RouteDefinition> = (
  input: Input<Definition>,
  ...others: never[]
) => Result<Definition> | Promise<Result<Definition>>;

/** Every route that has a handler, for OpenAPI. */
export const servedRoutes = new Set<RouteDefinition>();

// The database gives ids back in lower case.
const pathIdSchema = idSchema.toLowerCase();

export const pathSchemaOf = ({ path, params }: RouteDefinition) =>
  z.object(Object.fromEntries(parameterNames(path).map((name) => [name, params?.[name] ?? pathIdSchema])));

function inputParameter(definition: RouteDefinition): ParameterDecorator {
  const { query, body, upload } = definition;
  const path = pathSchemaOf(definition);
  return createParamDecorator((_: unknown, context: ExecutionContext) => {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    return {
      caller: request.caller,
      params: parseInput(path, request.params),
      query: query && parseInput(query, request.query),
      body: body && parseInput(body, request.body),
      file: upload && receivedFile(request, upload),
    };
  })();
}

function accessDecorator({ access: level = 'member' }: RouteDefinition) {
  if (level === 'public') return Public();
  // Moderators' writes are logged. A global interceptor would slow every route.
  return applyDecorators(
    access(level),
    ...(level === 'moderator' ? [UseInterceptors(AuditInterceptor)] : []),
  );
}

/**
 * Serves a route of the contract with this method, which then compiles only if it takes that input and gives that
 * answer. Nest's own parameters, such as `@Res()`, may follow the input.
 */
export function Route<Definition extends RouteDefinition>(definition: Definition) {
  return <Method extends Handler<Definition>>(
    controller: object,
    name: string,
    descriptor: TypedPropertyDescriptor<Method>,
  ): void => {
    servedRoutes.add(definition);
    inputParameter(definition)(controller, name, 0);
    applyDecorators(
      RequestMapping({ method: RequestMethod[definition.method], path: definition.path }),
      HttpCode(statusOf(definition)),
      accessDecorator(definition),
      ...(definition.upload ? [ReceivesFile(definition.upload)] : []),
      ...(definition.answer ? [Header('Content-Type', 'application/json')] : []),
    )(controller, name, descriptor);
  };
}
