import type { z } from 'zod'
import type { ApiRequest, Transport } from './transport.ts'

export type ApiClient = ReturnType<typeof createApiClient>

export function createApiClient(transport: Transport) {
  return {
    requestJson: <Body>(request: ApiRequest, schema: z.ZodType<Body>): Promise<Body> =>
      transport(request, async (response) => schema.parse(await response.json())),

    requestBytes: (request: ApiRequest) =>
      transport(request, async (response) => ({
        status: response.status,
        bytes: new Uint8Array(await response.arrayBuffer()),
      })),

    sendRequest: (request: ApiRequest): Promise<void> =>
      transport(request, async (response) => void (await response.text())),
  }
}
