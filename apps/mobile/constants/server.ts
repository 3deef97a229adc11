/** The API's address. Without the setting, a simulator finds `npm start` on its own computer. */
export const API_URL = String(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
