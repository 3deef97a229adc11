import { Injectable } from '@nestjs/common';
import { OutboundHttp } from '../common/outbound-http';
import { Addresses } from './addresses';
import { BlockedServers } from './blocked-servers';
import { ACTIVITY_JSON, ACTIVITY_TYPES } from './documents';
import { loadFedify } from './fedify/load';
import { LocalActors } from './local-actors';
import type { Signer } from './signing-keys';

const MAX_REDIRECTS = 3;
const DEADLINE = 15_000;
const REDIRECTS = { GET: [301, 302, 303, 307, 308], POST: [307, 308] };

/** We will not call this address, so trying again is of no use. */
export class AddressRefused extends Error {}

export class UnexpectedAnswer extends Error {
  constructor(readonly status: number) {
    super(`the server answered ${status} and no ActivityPub document`);
  }
}

/**
 * Every call to another server. Fedify's own client knows only "all private addresses or none" and nothing of
 * blocks, so it signs and `OutboundHttp` sends. Redirects are followed here: each hop is checked and signed anew.
 */
@Injectable()
export class RemoteHttp {
  constructor(
    private readonly http: OutboundHttp,
    private readonly blocks: BlockedServers,
    private readonly actors: LocalActors,
    private readonly addresses: Addresses,
  ) {}

  /** Gives the document with the address that it finally came from. */
  async get(address: string): Promise<{ url: string; document: unknown }> {
    const { url, status, headers, data } = await this.call(address, await this.actors.server());
    // Any other type could be a file that a user uploaded to that server.
    const isActivityPub = ACTIVITY_TYPES.some((type) => String(headers['content-type']).startsWith(type));
    if (status !== 200 || !isActivityPub) throw new UnexpectedAnswer(status);
    return { url, document: JSON.parse(data) };
  }

  /** Gives the answer's status. */
  async post(inbox: string, signer: Signer, activity: string): Promise<number> {
    return (await this.call(inbox, signer, activity)).status;
  }

  private async call(address: string, { handle, privateKey }: Signer, body?: string) {
    const { signedHeaders } = await loadFedify();
    const method = body === undefined ? 'GET' : 'POST';
    const headers = { [method === 'GET' ? 'Accept' : 'Content-Type']: ACTIVITY_JSON };
    const signal = AbortSignal.timeout(DEADLINE);
    let url = new URL(address);
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      await this.check(url);
      const request = new Request(url, { method, headers, body });
      const answer = await this.http.client.request<string>({
        url: url.href,
        method,
        headers: await signedHeaders(request, privateKey, this.addresses.key(handle)),
        data: body && Buffer.from(body),
        responseType: 'text',
        maxRedirects: 0,
        validateStatus: null,
        signal,
      });
      if (!REDIRECTS[method].includes(answer.status)) return { ...answer, url: url.href };
      url = new URL(String(answer.headers.location), url);
    }
    throw new AddressRefused(`it redirects more than ${MAX_REDIRECTS} times`);
  }

  private async check(url: URL): Promise<void> {
    const own = new URL(this.addresses.origin);
    if (url.protocol !== 'https:' && url.protocol !== own.protocol)
      throw new AddressRefused('it is not https');
    if (url.origin === own.origin) throw new AddressRefused('it is our own');
    if (await this.blocks.covers(url.href)) throw new AddressRefused('it is blocked');
  }
}
