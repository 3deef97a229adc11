const element = (name, value) => (value === undefined ? '' : `<${name}>${value}</${name}>`);

/** An RSS document. Values are written as given, so that a test controls its own escaping. */
export function rss(items) {
  const body = items.map(({ extra = '', ...fields }) => {
    const elements = Object.entries(fields).map(([name, value]) => element(name, value));
    return `<item>${elements.join('')}${extra}</item>`;
  });
  return `<?xml version="1.0"?><rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel><title>Wire</title>${body.join('')}</channel></rss>`;
}
