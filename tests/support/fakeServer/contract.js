import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApi, 'openapi');

const OPERATIONS = Object.entries(openApi.paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(([method, definition]) => ({
    ...definition,
    route: `${method.toUpperCase()} ${pathTemplate}`,
    pointer: `openapi#/paths/${encodeURIComponent(pathTemplate.replaceAll('/', '~1'))}/${method}`,
    successStatus: Math.min(...Object.keys(definition.responses).map(Number)),
  })),
);

function assertJsonBody(pointer, body, description) {
  const validate = ajv.getSchema(`${pointer}/content/application~1json/schema`);
  if (!validate(body))
    throw new Error(`${description} violates openapi.json: ${ajv.errorsText(validate.errors)}`);
}

export function assertRouteExists(route) {
  if (!OPERATIONS.some((operation) => operation.route === route))
    throw new Error(`${route} is not in openapi.json`);
}

/** Returns the OpenAPI operation of a request, and the values of its path parameters. */
export function matchOperation(method, path) {
  for (const operation of OPERATIONS) {
    const routePattern = new RegExp(`^${operation.route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = routePattern.exec(`${method} ${path}`);
    if (match) return { operation, params: { ...match.groups } };
  }
  throw new Error(`${method} ${path} is not in openapi.json`);
}

export function assertValidRequest({ operation, body }) {
  if (operation.requestBody)
    assertJsonBody(`${operation.pointer}/requestBody`, body, `the request to ${operation.route}`);
}

export function assertValidResponse(operation, { status, data }) {
  const description = `the ${status} response of ${operation.route}`;
  if (!operation.responses[status]) throw new Error(`${description} is not in openapi.json`);
  if (operation.responses[status].content?.['application/json'])
    assertJsonBody(`${operation.pointer}/responses/${status}`, data, description);
}
