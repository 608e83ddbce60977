import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The subject of per-address limits: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function getClientAddress({ ip }: Request): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
