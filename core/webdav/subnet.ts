import { IPv4 } from 'ipaddr.js';

import type { WifiAddress } from '../ports';

const THIS_HOST_ONLY = 32;
// How a dual-stack socket names an IPv4 peer.
const MAPPED_PREFIX = /^::ffff:/i;

/** An address that cannot be read counts as outside, and so does any under a mask that admits all. */
export function isInSubnet(peer: string, { ip, netmask }: WifiAddress): boolean {
  const address = peer.replace(MAPPED_PREFIX, '');
  if (![address, ip, netmask].every((text) => IPv4.isValidFourPartDecimal(text))) return false;
  const prefixLength = IPv4.parse(netmask).prefixLengthFromSubnetMask() || THIS_HOST_ONLY;
  return IPv4.parse(address).match(IPv4.parse(ip), prefixLength);
}
