import { createAppRepository } from './createRepository';

/** False when the last cloud call failed with `unreachable`. */
export const reachabilityRepository =
  createAppRepository<boolean>('reachability');
