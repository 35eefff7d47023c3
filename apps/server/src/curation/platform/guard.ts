import type { lookup, LookupAddress, LookupOptions } from 'node:dns';
import type { Settings } from '../../settings';
import { ToolFailure } from '../tool';
import { allowedAddresses, PrivateAddressError } from './addresses';

/**
 * Runs yt-dlp behind a proxy of our own. It sees every connection, so a redirect, or an address inside a
 * feed or a manifest, is checked like the one that the editor typed.
 */
export async function behindGuard<Result>(settings: Settings, work: (proxyUrl: string) => Promise<Result>) {
  const { Server, RequestError } = await import('proxy-chain');
  let refusal: PrivateAddressError | undefined;
  const proxy = new Server({
    host: '127.0.0.1',
    port: 0,
    async prepareRequestFunction({ hostname, port }) {
      try {
        const addresses = await allowedAddresses(hostname, Number(port), settings.ALLOWED_PRIVATE_HOSTS);
        const upstreamProxyUrl = settings.PLATFORM_PROXY;
        return upstreamProxyUrl ? { upstreamProxyUrl } : { dnsLookup: answering(addresses) };
      } catch (error) {
        if (error instanceof PrivateAddressError) refusal = error;
        throw new RequestError(`${hostname} cannot be reached`, 502);
      }
    },
  });
  await proxy.listen();
  try {
    return await work(`http://127.0.0.1:${proxy.port}`);
  } catch (error) {
    throw error instanceof ToolFailure && refusal ? refusal : error;
  } finally {
    await proxy.close(true);
  }
}

/** The connection goes to the addresses that were checked, whatever the name resolves to a moment later. */
function answering(addresses: LookupAddress[]): typeof lookup {
  const answer = (_name: string, { all }: LookupOptions, done: (...result: unknown[]) => void) =>
    all ? done(null, addresses) : done(null, addresses[0]?.address, addresses[0]?.family);
  return answer as unknown as typeof lookup;
}
