import { STATUS_CODES } from 'node:http';
import { z } from 'zod';

import { organizationSchema, signInReplySchema, userSchema } from '@shared/schema/accounts';
import { ERROR_STATUS, errorReplySchema, type ErrorCode } from '@shared/schema/errors';
import { id, time } from '@shared/schema/fields';
import { changeSchema } from '@shared/schema/records';

import { version } from '../../package.json';
import { PUBLIC_PATHS } from '../../server/routes';
import { ENDPOINTS, jpeg, type Endpoint } from './endpoints';

export const OPEN_API_FILE = 'docs/openapi.json';

const ANY_CALL_ERRORS: ErrorCode[] = ['invalid_request', 'rate_limited', 'unavailable'];
const NAMED_SCHEMAS: Record<string, z.ZodType> = {
  id,
  time,
  jpeg,
  error: errorReplySchema,
  user: userSchema,
  organization: organizationSchema,
  signIn: signInReplySchema,
  ...Object.fromEntries(
    changeSchema.options.map(({ shape }) => [shape.entity.value, shape.record]),
  ),
};

type Components = z.core.$ZodRegistry<{ id: string }>;

const addressOf = (name: string): string => `#/components/schemas/${name}`;
const pascalCase = (words: string): string =>
  words.replace(
    /\W*(\w)(\w*)\W*/g,
    (_word, first: string, rest: string) => first.toUpperCase() + rest,
  );

export function buildOpenApi(): object {
  const components: Components = z.registry();
  for (const [name, schema] of Object.entries(NAMED_SCHEMAS)) refer(components, schema, name);

  const paths: Record<string, object> = {};
  for (const [call, endpoint] of Object.entries(ENDPOINTS)) {
    const [method = '', path = ''] = call.toLowerCase().split(' ');
    paths[path] = { ...paths[path], [method]: describeCall(components, method, path, endpoint) };
  }
  const { schemas } = z.toJSONSchema(components, {
    io: 'input',
    unrepresentable: 'any',
    uri: addressOf,
  });
  return {
    openapi: '3.1.0',
    info: { title: 'Rackwalk', version },
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(
        Object.entries(schemas).map(([name, { $schema, $id, ...schema }]) => [name, schema]),
      ),
    },
  };
}

/** A reference to the schema, which takes the name unless it has one. */
function refer(components: Components, schema: z.ZodType, name: string): { $ref: string } {
  const entry = components.get(schema)?.id ?? pascalCase(name);
  components.add(schema, { id: entry });
  return { $ref: addressOf(entry) };
}

function describeCall(
  components: Components,
  method: string,
  path: string,
  endpoint: Endpoint,
): object {
  const { summary, body, bodyType, status = 200, reply, replyType } = endpoint;
  const operationId = pascalCase(method + path);
  const isPublic = PUBLIC_PATHS.some((prefix) => path.startsWith(prefix));
  const contentOf = (schema: z.ZodType, part: string, mediaType = 'application/json') => ({
    [mediaType]: { schema: refer(components, schema, operationId + part) },
  });

  const errors = [...ANY_CALL_ERRORS, ...(endpoint.errors ?? [])];
  if (!isPublic) errors.push('unauthorized');
  if (body) errors.push('too_large');
  const refusals = errors.map((code) => {
    const alike = errors.filter((other) => ERROR_STATUS[other] === ERROR_STATUS[code]);
    const content = contentOf(errorReplySchema, 'Error');
    return [ERROR_STATUS[code], { description: alike.join(', '), content }];
  });

  return {
    operationId,
    summary,
    security: isPublic ? [] : undefined,
    parameters: describeParameters(endpoint),
    requestBody: body && { required: true, content: contentOf(body, 'Body', bodyType) },
    responses: {
      [status]: {
        description: STATUS_CODES[status],
        content: reply && contentOf(reply, 'Reply', replyType),
      },
      ...Object.fromEntries(refusals),
    },
  };
}

function describeParameters(endpoint: Endpoint): object[] {
  return (['path', 'query', 'header'] as const).flatMap((place) => {
    const fields = endpoint[place];
    if (!fields) return [];
    const { properties = {}, required = [] } = z.toJSONSchema(fields, { io: 'input' });
    return Object.entries(properties).map(([name, schema]) => ({
      name,
      in: place,
      required: required.includes(name),
      schema,
    }));
  });
}
