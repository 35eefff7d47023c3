import { lookup } from 'node:dns/promises';
import type { LookupAddress } from 'node:dns';
import { z } from 'zod';
import { SupplyError } from '../errors';

/** Only a web address can reach yt-dlp, so none can be read as an option, a search or a local file. */
export const webAddressSchema = z
  .string()
  .max(2000)
  .regex(/^https?:\/\/\S+$/i, {
    error: 'must be an address that starts with http:// or https://',
    abort: true,
  })
  .refine((text) => URL.canParse(text), 'is not a web address');

export class PrivateAddressError extends SupplyError {}

/** The addresses of a host, provided that all are public or the operator has allowed the host. */
export async function allowedAddresses(
  hostname: string,
  port: number,
  allowed: string[],
): Promise<LookupAddress[]> {
  const { default: ipaddr } = await import('ipaddr.js');
  const addresses = await lookup(hostname.replace(/^\[|\]$/g, ''), { all: true });
  const isPublic = addresses.every(({ address }) => ipaddr.process(address).range() === 'unicast');
  if (isPublic || allowed.includes(`${hostname}:${port}`)) return addresses;
  throw new PrivateAddressError(`${hostname}:${port} is a private address, and not in ALLOWED_PRIVATE_HOSTS`);
}
