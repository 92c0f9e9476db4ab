import type { Timestamp } from './time';

export interface Entitlement {
  pro: boolean;
  renewsAt?: Timestamp;
  customerId?: string;
}

export type ProFeature =
  'automation' | 'tariff' | 'rules' | 'alerts' | 'reports' | 'noAds';

/** A feature with screens of its own, which the upgrade sheet can lead with. */
export type GatedFeature = Exclude<ProFeature, 'noAds'>;
