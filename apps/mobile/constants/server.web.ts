/** The API serves the web build, so they share an address. */
export const API_URL = window.location.origin;
