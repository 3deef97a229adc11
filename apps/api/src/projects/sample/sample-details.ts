import type { DraftFields } from '@investor-network/contract/project-fields';
import type { SamplePerson } from '../../members/sample-members';

/** `chart` is drawn as the listing's picture. */
type Details = Partial<DraftFields> & { chart?: number[] };

const figures = (byLabel: Record<string, string>) =>
  Object.entries(byLabel).map(([label, value]) => ({ value, label }));
const people = (byName: Record<string, string>) =>
  Object.entries(byName).map(([name, role]) => ({ name, role }));

/** The optional parts of each sample project, by its owner. */
export const SAMPLE_DETAILS: Partial<Record<SamplePerson, Details>> = {
  amara: {
    oneLiner: 'Leased solar fridges that keep insulin cold where the grid fails.',
    sector: 'medtech',
    country: 'KE',
    traction: figures({ 'Fridges leased': '140', 'Paid on time': '96%' }),
    team: people({
      'Amara Okonjo': 'Founder · ran vaccine supply for a county',
      'Brian Otieno': 'Refrigeration engineer',
    }),
  },
  diego: {
    oneLiner: 'Truckers are paid on the day of delivery, and not sixty days later.',
    sector: 'fintech',
    country: 'BR',
    instrument: 'equity',
    minimumTicket: 500_000,
    amountCommitted: 19_500_000,
    traction: figures({ 'Loads financed': '9,200', Losses: '0.8%', Hauliers: '610' }),
    team: people({ 'Diego Arancibia': 'CEO · eight years in trade credit', 'Luana Prado': 'Head of risk' }),
    chart: [3, 4, 6, 7, 10, 13, 17, 22],
  },
  lukas: {
    oneLiner: 'Retired bus batteries let a dairy milk at night on its own midday sun.',
    sector: 'batteries',
    country: 'NL',
    instrument: 'equity',
    minimumTicket: 50_000,
    amountCommitted: 900_000,
    traction: figures({ 'Paying farms': '11', 'Sales a month': '€19K', 'Packs on option': '300' }),
    team: people({
      'Lukas Brandner': 'CEO · built depots for electric buses',
      'Femke de Wit': 'CTO · battery diagnostics',
    }),
    chart: [1, 2, 2, 4, 5, 7, 9, 11],
    deckAccess: 'members',
    isPublic: true,
  },
  hannah: {
    oneLiner: 'Learn by tomorrow whether an empty office can become flats.',
    sector: 'housing',
    country: 'US',
    traction: figures({ 'Studies sold': '22', Developers: '3' }),
    team: people({ 'Hannah Whitlock': 'Founder · architect' }),
  },
  kenji: {
    oneLiner: 'A microphone hears when shrimp are full, and saves a sixth of the feed.',
    sector: 'farming',
    country: 'VN',
    instrument: 'safe',
    minimumTicket: 100_000,
    amountCommitted: 1_100_000,
    traction: figures({ Ponds: '380', 'Less feed': '17%', Renewals: '91%' }),
    team: people({ 'Kenji Morita': 'CEO · underwater acoustics', 'Tran Minh Chau': 'Head of farms' }),
    isPublic: true,
  },
  marek: {
    oneLiner: 'Factories lend their idle grid capacity to the battery next door.',
    sector: 'utilities',
    country: 'PL',
    team: people({ 'Marek Zielinski': 'Founder · nine years in network planning' }),
  },
  noor: {
    oneLiner: 'Pavers without cement, made from what desalination throws away.',
    sector: 'recycling',
    country: 'AE',
    instrument: 'convertible-note',
    minimumTicket: 200_000,
    traction: figures({ 'Made a day': '40 m²', 'Pilot sites': '2' }),
    team: people({ 'Noor Haddad': 'Founder · materials chemist', 'Yusuf Karim': 'Plant manager' }),
  },
  owen: {
    oneLiner: 'A machine shop prices a drawing in minutes, from its own past jobs.',
    sector: 'software',
    country: 'US',
    instrument: 'equity',
    minimumTicket: 250_000,
    amountCommitted: 2_500_000,
    traction: figures({ Shops: '64', 'Yearly revenue': '$1.1M', 'Growth in a year': '2×' }),
    team: people({ 'Owen Prescott': 'Chair', 'Dana Kowalczyk': 'CEO · ran a shop of forty people' }),
    chart: [28, 33, 37, 42, 47, 53, 58, 64],
  },
  ingrid: {
    oneLiner: 'A camera on the ground finds blade cracks while the turbine keeps earning.',
    sector: 'wind',
    country: 'GB',
    instrument: 'equity',
    minimumTicket: 20_000,
    amountCommitted: 250_000,
    traction: figures({ 'Paid trials': '2', 'Blades checked': '186', 'Smallest crack': '4 mm' }),
    team: people({ 'Ingrid Halvorsen': 'Founder · process engineer', 'Callum Reid': 'Computer vision' }),
    isPublic: true,
  },
  tomas: {
    oneLiner: 'Vans charge where the buses do, in the hours when the buses are out.',
    sector: 'electric-vehicles',
    country: 'FR',
    traction: figures({ 'Letters of intent': '2' }),
  },
  zanele: {
    oneLiner: 'Gas fitters become heat pump fitters in twelve weeks, without leaving their jobs.',
    sector: 'edtech',
    traction: figures({ 'Fitters qualified': '410', Countries: '4' }),
    team: people({ 'Zanele Dube': 'Founder', 'Piet Vermeulen': 'Head of workshops' }),
  },
  claire: {
    oneLiner: 'The bakery’s oven heats the water of the flats above it, for a fifth less.',
    sector: 'utilities',
    country: 'AT',
    instrument: 'convertible-note',
    minimumTicket: 25_000,
    amountCommitted: 300_000,
    traction: figures({
      'Sites running': '3',
      'On the waiting list': '40',
      'Rent to a baker, a month': '€210',
    }),
    team: people({
      'Claire Dumont': 'Founder',
      'Jakob Leitner': 'Heating engineer · ten years in flue design',
    }),
    isPublic: true,
  },
};
