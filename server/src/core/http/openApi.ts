import { endpointGroups, refusalSchema, type Endpoint } from '@nightlife/contract';
import * as z from 'zod';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output') => ({
  ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }),
  $schema: undefined,
});

const json = (schema: object) => ({ 'application/json': { schema } });

const UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  },
};

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query') {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function success({ reply, produces, status = 200 }: Endpoint) {
  if (reply) return { [status]: { description: 'OK', content: json(jsonSchema(reply, 'output')) } };
  if (produces) return { [status]: { description: 'OK', content: { [produces]: {} } } };
  return { 204: { description: 'Done' } };
}

function operation(endpoint: Endpoint, operationId: string, tag: string) {
  const content = endpoint.upload
    ? UPLOAD
    : endpoint.body && json(jsonSchema(endpoint.body, 'input'));
  return {
    operationId,
    summary: endpoint.summary,
    tags: [tag],
    security: endpoint.access === 'public' ? [] : [{ token: [] }],
    parameters: [
      ...parameters(endpoint.params, 'path'),
      ...parameters(endpoint.query, 'query'),
      ...(endpoint.idempotent
        ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } }]
        : []),
    ],
    requestBody: content && { required: true, content },
    responses: {
      ...success(endpoint),
      default: {
        description: 'A refusal',
        content: json({ $ref: '#/components/schemas/Refusal' }),
      },
    },
  };
}

/** The OpenAPI document for those of the contract's endpoints that this server has mounted. */
export function describeApi(mounted: Endpoint[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const [tag, group] of Object.entries(endpointGroups)) {
    for (const [name, endpoint] of Object.entries<Endpoint>(group)) {
      if (!mounted.includes(endpoint)) continue;
      const path = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
      path[endpoint.method.toLowerCase()] = operation(endpoint, name, tag);
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Nightlife', version: '1' },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      schemas: { Refusal: jsonSchema(refusalSchema, 'output') },
    },
  };
}
