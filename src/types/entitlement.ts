import type { Timestamp } from './time';

export interface Entitlement {
  pro: boolean;
  renewsAt?: Timestamp;
  customerId?: string;
}

export type ProFeature =
  'automation' | 'tariff' | 'rules' | 'alerts' | 'reports' | 'noAds';
