import * as z from 'zod';
import { ERRORS, type ErrorCode } from '../../domain/errors';
import { idField } from '../../domain/fields';
import { ENDPOINTS, type Endpoint } from './endpoints';
import { errorSchema } from './schemas';

const PATH_PARAMETER = /:(\w+)/g;

/** The input side of an answer's schema allows for fields that later releases add. */
function describe(schema: z.ZodType) {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

const asJson = (schema: object) => ({ 'application/json': { schema } });

function parametersOf({ path, query }: Endpoint) {
  return [
    ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: describe(idField),
    })),
    ...Object.entries(query?.shape ?? {}).map(([name, field]) => ({
      name,
      in: 'query',
      schema: describe(field),
    })),
  ];
}

function refusalsByStatus(codes: ErrorCode[]) {
  const content = asJson({ $ref: '#/components/schemas/Refusal' });
  const describeStatus = (status: number) =>
    codes
      .filter(code => ERRORS[code][0] === status)
      .map(code => `\`${code}\`: ${ERRORS[code][1]}`)
      .join('\n\n');
  return Object.fromEntries(
    codes
      .map(code => ERRORS[code][0])
      .map(status => [
        status,
        { description: describeStatus(status), content },
      ]),
  );
}

function toOperation(operationId: string, endpoint: Endpoint) {
  const { summary, body, answer, refusals } = endpoint;
  const content =
    answer instanceof z.ZodType
      ? asJson(describe(answer))
      : Object.fromEntries(answer.map(mime => [mime, {}]));
  return {
    operationId,
    summary,
    parameters: parametersOf(endpoint),
    requestBody: body && { required: true, content: asJson(describe(body)) },
    responses: {
      200: { description: 'OK', content },
      ...refusalsByStatus([...refusals, 'unauthenticated', 'rate_limited']),
    },
  };
}

export function openApiDocument() {
  return {
    openapi: '3.1.1',
    info: { title: 'Lintel platform API', version: '1' },
    security: [{ apiKey: [] }],
    paths: Object.fromEntries(
      Object.entries<Endpoint>(ENDPOINTS).map(([name, endpoint]) => [
        endpoint.path.replace(PATH_PARAMETER, '{$1}'),
        { [endpoint.method]: toOperation(name, endpoint) },
      ]),
    ),
    components: {
      securitySchemes: { apiKey: { type: 'http', scheme: 'bearer' } },
      schemas: { Refusal: describe(z.object({ error: errorSchema })) },
    },
  };
}
