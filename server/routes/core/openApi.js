// The API reference, built from the routes' own declarations and schemas.
import { createRequire } from 'node:module';
import startCase from 'lodash/startCase.js';
import { z } from 'zod';

const { version } = createRequire(import.meta.url)('../../../package.json');

const CALLERS = {
  public: 'Needs no token.',
  account: 'For signed-in staff, with or without a studio.',
  member: 'For members of a studio.',
  owner: 'For the studio’s owner.',
  patient: 'For a linked patient.',
  memberOrPatient: 'For members, and for the patient it concerns.',
};

const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
const UPLOAD = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

function describe(schema) {
  const { $schema, ...description } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
  });
  return description;
}

const content = (type, schema) => ({ content: { [type]: { schema } } });

function operationOf({ summary, subject, access, path, query, body, upload }) {
  const pathNames = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const queryFields = Object.entries(query ? describe(query).properties : {});
  return {
    summary,
    description: CALLERS[access],
    tags: [startCase(subject)],
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...pathNames.map(name => ({ name, in: 'path', required: true, schema: { type: 'string' } })),
      ...queryFields.map(([name, schema]) => ({ name, in: 'query', schema })),
    ],
    requestBody:
      (body && content('application/json', describe(body))) ??
      (upload && content('multipart/form-data', UPLOAD)),
    responses: {
      '2XX': { description: query?.shape.cursor ? 'A page: {items, nextCursor}' : 'Done' },
      default: {
        description: 'Refused',
        ...content('application/json', { $ref: '#/components/schemas/Error' }),
      },
    },
  };
}

export function buildOpenApi(routes) {
  const paths = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Atrial Fibrillation Doctor', version },
    paths,
    components: {
      schemas: { Error: describe(errorSchema) },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
