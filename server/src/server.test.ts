import { startServer } from '../../test/server';

let api;

beforeAll(async () => {
  api = await startServer();
});
afterAll(() => api.close());

test('OpenAPI describes bodies and which routes need a token', async () => {
  const { paths } = (await api.call('GET', '/openapi.json')).body;
  const operation = (path) => (paths[`/api${path}`] ?? paths[path]).post;
  expect(operation('/members').requestBody.content['application/json'].schema.required).toEqual(['name']);
  expect(operation('/members').security).toEqual([{ accessToken: [] }]);
  expect(operation('/auth/sign-in').security).toEqual([]);
});

test.each(['/health', '/missing'])('%s carries a strict content security policy', async (path) => {
  const policy = (await api.call('GET', path)).headers['content-security-policy'];
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/unsafe|\*/);
});
