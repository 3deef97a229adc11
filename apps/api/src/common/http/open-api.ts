import { errorBodySchema } from '@investor-network/contract/errors';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { PATH_PARAMETER, statusOf, type RouteDefinition } from '@investor-network/contract/route';
import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { STATUS_CODES } from 'node:http';
import { z } from 'zod';
import { pathSchemaOf, servedRoutes } from '../route';

export const OPEN_API_PATH = 'docs';

const BINARY = { type: 'string', format: 'binary' };

const jsonSchemaOf = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });

function parametersOf(schema: z.ZodType | undefined, location: 'path' | 'query') {
  if (!schema) return [];
  const { properties = {} } = jsonSchemaOf(schema, 'input');
  // The JSON Schema calls a converted field required even when it may be left out, so ask the schema itself.
  const required = schema.safeParse({}).error?.issues.map(({ path }) => path[0]) ?? [];
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function requestContentOf({ upload, body }: RouteDefinition) {
  if (upload) return { 'multipart/form-data': { schema: { type: 'object', properties: { file: BINARY } } } };
  return body && { 'application/json': { schema: jsonSchemaOf(body, 'input') } };
}

function answerContentOf({ produces, answer }: RouteDefinition) {
  if (produces) return { [produces]: { schema: BINARY } };
  return answer && { 'application/json': { schema: jsonSchemaOf(answer, 'output') } };
}

function describe(route: RouteDefinition) {
  const status = statusOf(route);
  const content = requestContentOf(route);
  return {
    parameters: [...parametersOf(pathSchemaOf(route), 'path'), ...parametersOf(route.query, 'query')],
    requestBody: content && { required: true, content },
    responses: {
      [status]: { description: STATUS_CODES[status], content: answerContentOf(route) },
      default: {
        description: 'Refused or failed',
        content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
      },
    },
  };
}

/** Nest knows only those that a handler takes with `@Param`. */
function describePathParameters(path: string, { get, post }: OpenAPIObject['paths'][string]): void {
  const names = path.match(/(?<=\{)\w+/g) ?? [];
  for (const operation of [get, post]) {
    if (!operation) continue;
    const others = (operation.parameters ?? []).filter((each) => !('in' in each && each.in === 'path'));
    const schema = { type: 'string' } as const;
    operation.parameters = [
      ...names.map((name) => ({ name, in: 'path' as const, required: true, schema })),
      ...others,
    ];
  }
}

/** Nest lists the operations. Their inputs and answers come from the contract. */
function openApiDocument(app: INestApplication): OpenAPIObject {
  const description = new DocumentBuilder()
    .setTitle(`${PRODUCT_NAME} API`)
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  const document = SwaggerModule.createDocument(app, description);
  Object.assign(document.components?.schemas ?? {}, { Error: jsonSchemaOf(errorBodySchema, 'output') });
  for (const [path, item] of Object.entries(document.paths)) describePathParameters(path, item);
  for (const route of servedRoutes) {
    const method = route.method.toLowerCase() as Lowercase<RouteDefinition['method']>;
    const operation = document.paths[route.path.replace(PATH_PARAMETER, '{$1}')]?.[method];
    if (operation) Object.assign(operation, describe(route));
  }
  return document;
}

export function serveOpenApi(app: INestApplication): void {
  SwaggerModule.setup(OPEN_API_PATH, app, () => openApiDocument(app));
}
