/** Each industry's sectors, with their English names. A new one also needs a word list: see docs/tagging.md. */
export const SECTOR_TABLE = {
  energy: {
    'oil-gas': 'Oil & gas',
    solar: 'Solar',
    wind: 'Wind',
    nuclear: 'Nuclear',
    hydrogen: 'Hydrogen',
    batteries: 'Batteries',
    utilities: 'Utilities',
  },
  climate: {
    carbon: 'Carbon',
    recycling: 'Recycling',
    water: 'Water',
  },
  technology: {
    ai: 'AI',
    software: 'Software',
    semiconductors: 'Semiconductors',
    cybersecurity: 'Cybersecurity',
    devices: 'Devices',
  },
  'financial-services': {
    fintech: 'Fintech',
    banking: 'Banking',
    insurance: 'Insurance',
    crypto: 'Crypto',
    'asset-management': 'Asset management',
  },
  healthcare: {
    biotech: 'Biotech',
    pharma: 'Pharma',
    medtech: 'Medtech',
    'digital-health': 'Digital health',
  },
  'real-estate': {
    housing: 'Housing',
    'commercial-property': 'Commercial property',
    construction: 'Construction',
  },
  'consumer-retail': {
    'e-commerce': 'E-commerce',
    'fashion-luxury': 'Fashion & luxury',
    groceries: 'Groceries',
  },
  industrials: {
    'aerospace-defence': 'Aerospace & defence',
    space: 'Space',
    robotics: 'Robotics',
  },
  transport: {
    automotive: 'Automotive',
    'electric-vehicles': 'Electric vehicles',
    aviation: 'Aviation',
    'shipping-logistics': 'Shipping & logistics',
  },
  'agriculture-food': {
    farming: 'Farming',
    'food-drink': 'Food & drink',
  },
  'materials-mining': {
    metals: 'Metals',
    chemicals: 'Chemicals',
  },
  'media-telecom': {
    telecom: 'Telecom',
    gaming: 'Gaming',
    'film-tv': 'Film & TV',
    advertising: 'Advertising',
  },
  education: {
    edtech: 'Edtech',
  },
  'travel-hospitality': {
    hotels: 'Hotels',
    restaurants: 'Restaurants',
  },
} as const;
