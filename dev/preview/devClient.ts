/** Calls an endpoint of dev/server/devRoutes.ts. Airplane mode does not apply to these. */
export async function callDevEndpoint(name: string, body?: BodyInit): Promise<Response> {
  const response = await fetch(`/dev/${name}`, { method: body ? 'POST' : 'GET', body })
  if (response.ok) return response
  throw new Error(`/dev/${name} returned status ${response.status}: ${await response.text()}`)
}
