import { PRODUCT_NAME } from '@investor-network/contract/product';
import axios, { type AxiosInstance } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { z } from 'zod';
import { listSetting, type Settings } from './settings';

const outboundSettings = z.object({
  ALLOWED_PRIVATE_ADDRESSES: listSetting.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')),
  ),
});

/**
 * The client for addresses that members, moderators or other servers supply. Its agents check the address of
 * every connection, redirects included, and refuse private ones that the operator has not listed.
 */
export class OutboundHttp {
  readonly client: AxiosInstance;

  constructor(settings: Settings) {
    const rules = { allowIPAddressList: settings.read(outboundSettings).ALLOWED_PRIVATE_ADDRESSES };
    this.client = axios.create({
      httpAgent: new RequestFilteringHttpAgent(rules),
      httpsAgent: new RequestFilteringHttpsAgent(rules),
      // Through a proxy, the agents would check the proxy's address and not the target's.
      proxy: false,
      timeout: 20_000,
      maxContentLength: 1024 * 1024,
      headers: { 'User-Agent': `${PRODUCT_NAME.replaceAll(' ', '')}/1.0` },
    });
  }
}
