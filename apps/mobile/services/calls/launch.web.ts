/** A browser rings only once its screens are there, so the code of calls stays out of its first load. */
export function watchForCallsAtLaunch() {}
