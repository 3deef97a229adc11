/** A phone opens on its saved copy, so nothing is asked for ahead of the screens. */
export function takeHeadStart() {}
