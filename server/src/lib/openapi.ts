import { ErrorReply, type Endpoint } from '@saoek/domain'
import { z } from 'zod'
import manifest from '../../package.json'

type JsonSchema = z.core.JSONSchema.JSONSchema

function schemaOf(shape: z.ZodType, io: 'input' | 'output'): JsonSchema {
  return { ...z.toJSONSchema(shape, { io, unrepresentable: 'any' }), $schema: undefined }
}

function parametersOf(shape: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = shape ? schemaOf(shape, 'input') : {}
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }))
}

const asJson = (schema: object): object => ({ 'application/json': { schema } })
const BINARY = { type: 'string', format: 'binary' }
const UPLOAD = { type: 'object', properties: { file: BINARY }, required: ['file'] }
const KEY_HEADER = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } }

function operationOf(endpoint: Endpoint): object {
  const { access, body, produces } = endpoint
  const content = endpoint.upload
    ? { 'multipart/form-data': { schema: UPLOAD } }
    : body && asJson(schemaOf(body, 'input'))
  return {
    summary: endpoint.summary,
    tags: [endpoint.path.split('/')[1]],
    security: access === 'public' ? [] : [{ session: access === 'signed_in' ? [] : access }],
    parameters: [
      ...parametersOf(endpoint.params, 'path'),
      ...parametersOf(endpoint.query, 'query'),
      ...(endpoint.idempotent ? [KEY_HEADER] : []),
    ],
    requestBody: content && { required: true, content },
    responses: {
      [endpoint.status ?? 200]: {
        description: 'Success',
        content: produces
          ? { [produces]: { schema: BINARY } }
          : asJson(schemaOf(endpoint.reply, 'output')),
      },
      default: { description: 'Refusal', content: asJson({ $ref: '#/components/schemas/Error' }) },
    },
  }
}

export function describeApi(endpoints: Endpoint[]): object {
  const paths: Record<string, object> = {}
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}')
    paths[path] = { ...paths[path], [endpoint.method]: operationOf(endpoint) }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Saoek', version: manifest.version },
    servers: [{ url: '/api' }],
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas: { Error: schemaOf(ErrorReply.loose(), 'output') },
    },
    paths,
  }
}
