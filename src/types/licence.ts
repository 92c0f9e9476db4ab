export interface Licence {
  packageName: string;
  spdxId: string;
  /** Empty when the package ships no licence file. */
  text: string;
}
