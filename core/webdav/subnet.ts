import { isValid, IPv4, process as parseAddress } from 'ipaddr.js';

import type { WifiAddress } from '../ports';

const THIS_HOST_ONLY = 32;

/** Anything that cannot be read counts as outside; so does everyone under a mask that admits all. */
export function isInSubnet(peer: string, { ip, netmask }: WifiAddress): boolean {
  if (!isValid(peer) || !IPv4.isValid(ip) || !IPv4.isValid(netmask)) return false;
  const address = parseAddress(peer);
  const prefixLength = IPv4.parse(netmask).prefixLengthFromSubnetMask() || THIS_HOST_ONLY;
  return address instanceof IPv4 && address.match(IPv4.parse(ip), prefixLength);
}
