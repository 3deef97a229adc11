/** Only Android needs a service to keep a call going in the background. On iOS, CallKit does that. */
export const callService = {
  /** Returns the function that ends it. */
  hold: () => () => {},
  setCamera(_isOn: boolean) {},
};
