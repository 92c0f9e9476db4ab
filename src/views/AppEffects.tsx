/** Runs the app-wide effects, whether or not an account is linked. */
export function AppEffects(): null {
  return null;
}
