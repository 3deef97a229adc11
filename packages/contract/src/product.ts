export const PRODUCT_NAME = 'Investor Network';

/** Where the API serves the app's web build. */
export const WEB_APP_PATH = '/app';
