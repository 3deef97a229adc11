import { describe, expect, it } from 'vitest';
import { readItem } from '../../src/facts/read-item';
import { tagText } from '../../src/tagging/tag-text';

const NO_HINTS = { industries: [], regions: [], topics: [] };
const tagsOf = (headline) => {
  const { industries, regions, topics } = tagText({ headline });
  return [...industries, ...regions, ...topics];
};

describe('every tag', () => {
  it.each([
    ['energy', 'Offshore wind auction draws no bids'],
    ['climate', 'Cement kiln trials carbon capture to reach net zero'],
    ['technology', 'Chipmakers race to supply new data centres'],
    ['financial-services', 'Lenders tighten terms on credit cards'],
    ['healthcare', 'Drugmaker halts its late clinical trial'],
    ['real-estate', 'Landlords struggle to fill office towers'],
    ['consumer-retail', 'Shoppers desert department stores'],
    ['industrials', 'Shipyard adds a second assembly line'],
    ['transport', 'Freight rates double as rail strike drags on'],
    ['agriculture-food', 'Wheat farmers count the cost of fertiliser'],
    ['materials-mining', 'Copper smelter idles for want of ore'],
    ['media-telecom', 'Broadcaster bundles streaming with broadband'],
    ['education', 'Edtech firm brings tutoring to rural schools'],
    ['travel-hospitality', 'Hotels fill up as tourists return'],
    ['europe', 'Portuguese cork growers find new buyers'],
    ['north-america', 'Ontario courts battery suppliers'],
    ['latin-america', 'Bogotá draws regional head offices'],
    ['asia-pacific', 'RBI leaves its repo rate alone'],
    ['middle-east', 'Emirati fund looks abroad'],
    ['africa', 'Naira steadies after a rough month'],
    ['global', 'World economy loses speed, OECD says'],
    ['funding', 'Loomwise raises €4.5M for its looms'],
    ['mergers-acquisitions', 'Harlow Tools agrees to buy its oldest rival'],
    ['ipo', 'Parcelbee files to go public'],
    ['earnings', 'Quillon beats estimates and lifts its guidance'],
    ['markets', 'Bond yields jump before the auction'],
    ['economy', 'Unemployment edges up for a third month'],
    ['regulation', 'Watchdog fines broker over hidden fees'],
    ['leadership', 'Norvale names Ada Brandt as finance chief'],
    ['product', 'Tillo unveils a pocket card reader'],
    ['partnerships', 'Two couriers team up in a joint venture'],
    ['ideas', 'A business idea: what if libraries lent tools?'],
  ])('gives %s to "%s", in any capitals', (tag, headline) => {
    expect(tagsOf(headline)).toContain(tag);
    expect(tagsOf(headline.toUpperCase())).toContain(tag);
    expect(tagsOf(headline.replace(/ \p{L}/gu, (start) => start.toUpperCase()))).toContain(tag);
  });
});

describe('words with two meanings', () => {
  it.each([
    ['north-america', 'What the numbers tell us', 'What the numbers tell the US'],
    ['north-america', 'What The Numbers Tell Us', 'U.S. Numbers Tell A Story'],
    ['north-america', 'WHAT THE NUMBERS TELL US', 'US NUMBERS TELL A STORY'],
    ['north-america', 'JOIN US FOR LUNCH', 'ORDERS RISE IN US FACTORIES'],
    ['north-america', 'South American growers cheer', 'American growers cheer'],
    ['north-america', 'Savers Are Fed Up', 'Savers Wait For The Fed'],
    ['latin-america', 'New Mexico woos film crews', 'Mexico woos film crews'],
    ['latin-america', 'Amazon hires for the holidays', 'Loggers push into the Amazon rainforest'],
    ['europe', 'New South Wales sells its ports', 'Wales sells its ports'],
    ['europe', 'Startups polish their pitches', 'Polish startups pitch abroad'],
    ['africa', 'Papua New Guinea reopens a mine', 'Guinea reopens a mine'],
    ['middle-east', 'Turkey prices climb before the holidays', 'Turkey lifts interest rates'],
    ['middle-east', 'Why a turkey costs more', 'Inflation eases in Turkey'],
    ['middle-east', 'Rigs return to the Gulf of Mexico', 'Gulf states court investors'],
    ['climate', 'Business climate worsens again', 'Climate rules reach small suppliers'],
    ['energy', 'Energy drink sales fizz', 'Energy bills rise'],
    ['energy', 'Olive oil gets dearer', 'Oil gets dearer'],
    ['energy', 'Offshore tax evasion grows', 'Offshore drilling grows'],
    ['energy', 'Shell companies hide owners', 'Shell sells a unit'],
    ['technology', 'Apple growers fear frost', 'Apple fears a slow spring'],
    ['financial-services', 'Food banks see longer queues', 'Banks see longer queues'],
    ['financial-services', 'Student visa rules tighten', 'Visa lifts its fees'],
    ['consumer-retail', 'Ministers Miss Their Target Again', 'Target trims its range'],
    ['materials-mining', 'Bitcoin miners move north', 'Miners move north'],
    ['real-estate', 'Intellectual property fight ends', 'Property slump ends'],
    ['mergers-acquisitions', 'Customer acquisition gets dearer', 'Acquisition talks resume'],
    ['product', 'Police launch an investigation', 'Bakers launch a delivery app'],
  ])('keeps %s from "%s" but not "%s"', (tag, lookalike, real) => {
    expect(tagsOf(lookalike)).not.toContain(tag);
    expect(tagsOf(real)).toContain(tag);
  });

  it('does not join words across sentences', () => {
    expect(tagsOf('Trade grows with Turkey. Prices follow')).toContain('middle-east');
  });

  it('reads nothing into a link or a currency prefix', () => {
    expect(tagsOf('Worth US$5m: https://example.com/china/oil-ipo')).toEqual([]);
  });
});

describe('other languages', () => {
  it.each([
    ['La inflación en España frena la venta de viviendas', ['economy', 'europe', 'real-estate']],
    ['Lucro da mineradora cresce no Brasil', ['earnings', 'latin-america', 'materials-mining']],
    ['Autobauer plant Börsengang in Deutschland', ['ipo', 'europe', 'transport']],
    ["L'assureur annonce un partenariat au Maroc", ['partnerships', 'africa', 'financial-services']],
    ['ارتفاع أرباح شركات النفط في السعودية', ['earnings', 'middle-east', 'energy']],
  ])('tags and keeps "%s"', (headline, tags) => {
    expect(tagsOf(headline)).toEqual(expect.arrayContaining(tags));
    expect(tagText({ headline }).isBusiness).toBe(true);
  });
});

describe("a source's hints", () => {
  const hints = { industries: ['technology'], regions: ['africa'], topics: ['funding'] };

  it('fill in what the text leaves open', () => {
    const result = tagText({ headline: 'Five to watch this spring', hints });
    expect(result).toMatchObject(hints);
    expect(result.reasons.map(({ basis }) => basis)).toEqual(['source', 'source', 'source']);
  });

  it("give way to the story's own place and topic, and keep the source's industry", () => {
    expect(tagText({ headline: 'Brazilian insurer agrees to a merger', hints })).toMatchObject({
      industries: ['financial-services', 'technology'],
      regions: ['latin-america'],
      topics: ['mergers-acquisitions'],
    });
  });

  it('beat a single weak word', () => {
    expect(tagText({ headline: 'Notes from the board', hints }).topics).toEqual(['funding']);
  });

  it("rank a company's home below a named place, and above the hint only from the headline", () => {
    const regions = (headline, summary = '') => tagText({ headline, summary, hints }).regions;
    expect(regions('Siemens opens a plant in Vietnam')).toEqual(['asia-pacific', 'europe']);
    expect(regions('Intel opens a plant in Vietnam')).toEqual(['asia-pacific']);
    expect(regions('Siemens opens a plant')).toEqual(['europe']);
    expect(regions('A new plant opens', 'Its founder once worked at Siemens.')).toEqual(['africa']);
  });
});

describe('reasons', () => {
  it('quote the words as written', () => {
    expect(tagText({ headline: 'Kenya’s solar pioneer raises $12 million' }).reasons).toEqual([
      { facet: 'industries', tag: 'energy', basis: 'text', evidence: ['solar'] },
      { facet: 'sectors', tag: 'solar', basis: 'text', evidence: ['solar'] },
      { facet: 'regions', tag: 'africa', basis: 'text', evidence: ['Kenya'] },
      { facet: 'countries', tag: 'KE', basis: 'text', evidence: ['Kenya'] },
      { facet: 'topics', tag: 'funding', basis: 'text', evidence: ['raises $12 million'] },
    ]);
  });

  it("name the publisher's category", () => {
    expect(tagText({ headline: 'A quiet week', categories: ['Real Estate'] }).reasons).toEqual([
      { facet: 'industries', tag: 'real-estate', basis: 'category', evidence: ['Real Estate'] },
    ]);
  });
});

describe('what a text is mainly about', () => {
  it('keeps both sides of a story, and leaves out a passing mention', () => {
    expect(tagsOf('US and Japan sign a pact')).toEqual(
      expect.arrayContaining(['north-america', 'asia-pacific']),
    );
    const summary = 'Berlin and Paris back the plan, which the EU drafted after a visit to Chile.';
    expect(tagText({ headline: 'Germany caps power prices', summary }).regions).toEqual(['europe']);
  });

  it.each([
    ['Stocks slide as inflation returns', 'topics', ['markets', 'economy']],
    ['Nike shares slide as margins shrink', 'topics', ['earnings']],
    [
      'Parcelbee posts a quarterly profit and record revenue as it files for an IPO',
      'topics',
      ['earnings', 'ipo'],
    ],
    ['#Copper is scarce #crypto', 'industries', ['materials-mining']],
    ['A quiet morning #economy #stocks', 'topics', []],
    ['Carmaker halts its hybrid vehicles', 'industries', ['transport', 'industrials']],
    ['Central bank meets on Tuesday', 'industries', ['financial-services']],
    ['Central bank warns on house prices', 'industries', ['real-estate']],
    ['Mitsubishi Norvik Ltd sets a date', 'countries', ['JP']],
    ['Strike raises $5m', 'countries', []],
  ])('weighs the clues of "%s"', (headline, facet, tags) => {
    expect(readItem({ headline }).tagging[facet]).toEqual(tags);
  });

  it("is read to the end of a member's longest post", () => {
    const summary = `${'We met again and talked it over. '.repeat(148)}Our **seed round** pays for irrigation in #Ghana.`;
    expect(tagText({ headline: '', summary })).toMatchObject({
      industries: ['agriculture-food'],
      regions: ['africa'],
      topics: ['funding'],
    });
  });
});

describe('curation', () => {
  const passesCuration = (headline, hints = NO_HINTS) => tagText({ headline, hints }).isBusiness;

  it.each([
    'Striker scores twice as Leeds reach the cup final',
    'Club signs midfielder in £40m deal',
    'Singer shows off new boyfriend on the red carpet',
    'Man arrested after stabbing outside a supermarket',
    'Jury reaches a verdict after three days',
    'A weeknight recipe for chicken and rice',
    'Five yoga habits for better sleep',
    'Rebels launch an attack near the border',
    'Senator leads in the polls before the election',
    'El fútbol vuelve con una goleada',
    'Snow expected on Tuesday',
  ])('keeps "%s" out of a mixed source', (headline) => {
    expect(passesCuration(headline)).toBe(false);
  });

  it.each([
    'Football club sold to investors in a £2bn takeover',
    'Recipe box company cuts 300 jobs',
    'Nike rethinks its shoes',
    'Lithium output climbs',
    'Small firms wait longer to be paid',
    'Las empresas piden menos impuestos',
    'Άνοδος στο χρηματιστήριο',
  ])('lets "%s" in', (headline) => {
    expect(passesCuration(headline)).toBe(true);
  });

  it('judges the text alone, also when the source has a hint', () => {
    const hints = { ...NO_HINTS, industries: ['media-telecom'], topics: ['product'] };
    expect(passesCuration('Netflix drops the first trailer for its Hollywood thriller', hints)).toBe(false);
    expect(passesCuration('Netflix lifts its prices as revenue slows', hints)).toBe(true);
  });
});
