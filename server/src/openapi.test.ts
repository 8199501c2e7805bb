import { Validator } from '@seriousme/openapi-schema-validator';
import { beforeAll, expect, test } from 'vitest';
import { ENDPOINTS } from './testing/every-route';
import { serverForSuite } from './testing/suite';

const server = serverForSuite();
let document;
beforeAll(async () => {
  document = await (await fetch(`${server.url}/openapi.json`)).json();
});

test('the description is valid OpenAPI, and has every route', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(ENDPOINTS.map(([name]) => name).sort());
});

test('every id in a path is a required parameter', () => {
  for (const [path, operations] of Object.entries(document.paths)) {
    for (const { parameters } of Object.values(operations)) {
      const declared = parameters.filter((each) => each.in === 'path' && each.required).map(({ name }) => name);
      expect(declared, path).toEqual(path.match(/(?<={)\w+/g) ?? []);
    }
  }
});

test('it says what a route takes and returns, and who may call it', () => {
  const { post: createPet } = document.paths['/pets'];
  expect(createPet.requestBody.content['application/json'].schema.required).toEqual(['name', 'speciesName']);
  expect(createPet.responses[201].content['application/json'].schema.required).toContain('completeness');
  expect(createPet.security).toEqual([{ session: [] }]);
  expect(document.paths['/auth/login'].post.security).toEqual([]);
  const { content } = document.paths['/pets/{id}/media'].post.requestBody;
  expect(content['multipart/form-data'].schema.required).toEqual(['file']);
});
