import type { HttpBindings } from '@hono/node-server'
import type { Context } from 'hono'
import ipaddr from 'ipaddr.js'
import proxyAddress from 'proxy-addr'

/** The rate-limit key of the client: its IPv4 address, or the /64 prefix that an IPv6 host owns. */
export function getClientAddress(c: Context, trustedProxies: string[]): string {
  const { incoming }: HttpBindings = c.env
  const addressText = proxyAddress(incoming, trustedProxies)
  if (!ipaddr.isValid(addressText)) return incoming.socket.remoteAddress ?? 'unknown'
  const address = ipaddr.process(addressText)
  if (address.kind() === 'ipv4') return address.toString()
  return Buffer.from(address.toByteArray().slice(0, 8)).toString('hex')
}
