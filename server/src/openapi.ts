import { api, problemDetails, type Endpoint } from '@pet-social/domain';
import * as z from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import type { Area } from './lib/http/serve';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, field]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: field,
  }));
}

function requestBody({ body, form }: Endpoint): object | undefined {
  if (body) {
    const schema = jsonSchema(body, 'input');
    return { required: Boolean(schema.required), content: { 'application/json': { schema } } };
  }
  if (!form) return undefined;
  const { properties, required = [] } = jsonSchema(form, 'input');
  const file = { type: 'string', contentMediaType: 'application/octet-stream' };
  const schema = { type: 'object', properties: { ...properties, file }, required: [...required, 'file'] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function success({ fileTypes, response, status }: Endpoint): object {
  if (response) {
    const schema = jsonSchema(response, 'output');
    return { [status ?? 200]: { description: 'The response', content: { 'application/json': { schema } } } };
  }
  if (fileTypes) {
    return { '2XX': { description: 'The file', content: Object.fromEntries(fileTypes.map((type) => [type, {}])) } };
  }
  return { 204: { description: 'Done' } };
}

function describeApi(serverUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(api)) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = {
      operationId,
      summary: endpoint.summary,
      security: endpoint.access === 'visitor' ? [] : [{ session: [] }],
      parameters: [...parameters(endpoint.params, 'path'), ...parameters(endpoint.query, 'query')],
      requestBody: requestBody(endpoint),
      responses: { ...success(endpoint), default: { $ref: '#/components/responses/problem' } },
    };
  }
  const problem = { 'application/problem+json': { schema: jsonSchema(problemDetails, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Pet Social Profile', description: manifest.description, version: manifest.version },
    servers: [{ url: serverUrl }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { problem: { description: 'RFC 9457 problem details', content: problem } },
    },
  };
}

/** Made from the schemas that check the requests, so it cannot fall behind them. */
export const openApi: Area = {
  routes({ app, services: { publicUrl } }) {
    let text: string | undefined;
    app.get('/openapi.json', (_request, reply) =>
      reply.type('application/json').send((text ??= JSON.stringify(describeApi(publicUrl())))),
    );
  },
};
