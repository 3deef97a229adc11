import { NEWS_LIMITS } from '@investor-network/contract/news';

const TRACKING_PARAMETER =
  /^(utm_|at_|ns_|mc_|pk_|mtm_|wt[._]|_hs|__twitter)|^(fbclid|gclid|dclid|msclkid|yclid|igshid|mkt_tok|xtor|cmp|cmpid|ocid|ncid|icid|smid|smtyp|emc|ito|maca|taid|mbid|guccounter|ftcamp|__source|traffic_source|feedtype|feedname)$/i;
/** Such as `?ref=rss` or `?mod=rss_markets`. With other values these names may choose the page. */
const CAME_FROM_FEED = /^(ref|src|source|from|mod|partner|via)=.*(rss|feed|atom)|^rss(=|$)/i;

/** An absolute http(s) address without credentials or tracking, or null when the link is anything else. */
export function webAddress(link: string | undefined, base: string | undefined): string | null {
  if (!link || link.length > NEWS_LIMITS.addressLength) return null;
  const written = link.replace(/&(amp|#0?38);/g, '&').trim();
  const url = URL.parse(written.replace(/^(?=www\.[\w-]+\.)/i, 'https://'), base);
  if (!url || !/^https?:$/.test(url.protocol)) return null;
  url.username = url.password = '';
  // Parameters are kept as written: encoding them anew would break signed image addresses.
  url.search = url.search
    .slice(1)
    .split('&')
    .filter((pair) => !TRACKING_PARAMETER.test(pair.split('=')[0] ?? '') && !CAME_FROM_FEED.test(pair))
    .join('&');
  return url.href.length > NEWS_LIMITS.addressLength ? null : url.href;
}

/** The same for every spelling of one page's address. */
export function canonicalLink(address: string): string {
  const { host, pathname, searchParams, hash } = new URL(address);
  searchParams.sort();
  const route = /^#[!/]/.test(hash) ? hash : '';
  return `${host.replace(/^(www|m|amp)\./, '')}${pathname.replace(/(\/amp)?\/?$/, '')}?${searchParams.toString()}${route}`;
}
