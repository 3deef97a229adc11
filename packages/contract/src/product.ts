export const PRODUCT_NAME = 'Investor Network';

/** Where the API serves the app's web build. */
export const WEB_APP_PATH = '/app';

/** The phone app's bundle id and package name. The push gateway knows the app by it. */
export const APP_ID = 'org.investornetwork.app';
