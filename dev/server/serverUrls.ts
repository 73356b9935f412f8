import { type AddressInfo, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const LOOPBACK_ADDRESS = '127.0.0.1';
const WILDCARD_ADDRESSES = ['0.0.0.0', '::'];

function formatUrl({ address, port }: AddressInfo, wildcardReplacement: string): string {
  const host = WILDCARD_ADDRESSES.includes(address) ? wildcardReplacement : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** The URL at which this machine reaches a server that listens on `boundAddress`. */
export function getLocalUrl(boundAddress: AddressInfo): string {
  return formatUrl(boundAddress, LOOPBACK_ADDRESS);
}

/** The base URL of links. A wildcard `boundAddress` is replaced with the LAN address. */
export function getNetworkUrl(boundAddress: AddressInfo, interfaces = networkInterfaces()): string {
  const lanInterface = Object.values(interfaces)
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return formatUrl(boundAddress, lanInterface?.address ?? LOOPBACK_ADDRESS);
}
