/** Fedify takes most of a second to load, so it waits until another server is involved. */
export const loadFedify = () => import('./parts');
