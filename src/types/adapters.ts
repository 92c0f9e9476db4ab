import type { EnergyInterval, SolarForecast } from './energy';
import type { Entitlement } from './entitlement';
import type { InverterCloud } from './inverterCloud';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
} from './notification';
import type { PlantLocation } from './plant';
import type {
  Band,
  DispatchSlot,
  SupplierAccount,
  SupplierTariff,
  TariffRegion,
} from './tariff';
import type { TimeRange, Timestamp } from './time';
import type { WidgetData } from './widget';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Timestamp;
}

/** Every method rejects while the phone's keychain is locked. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Storage for redux-persist. */
export interface PreferenceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<unknown>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/**
 * Rejects with an `AppError`: `purchaseCancelled`, `purchaseFailed`,
 * `storeUnavailable` or `unreachable`.
 */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchasePro(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

export interface ReviewPrompt {
  requestReview(): Promise<void>;
}

/** Rejects with an `AppError`: `supplierRejected` or `supplierUnreachable`. */
export interface SupplierAccountFeed {
  /** Also serves as the check of the API key and account number. */
  readRates(account: SupplierAccount): Promise<Band[]>;
  readBumpSlots(account: SupplierAccount): Promise<DispatchSlot[]>;
}

export interface TariffFeed {
  tariffs: SupplierTariff[];
  regions: TariffRegion[];
  getBands(supplierCode: string, regionCode?: string): Band[];
  /** Absent when the build connects to no supplier. */
  accounts?: SupplierAccountFeed;
}

export interface ForecastRequest {
  location: PlantLocation;
  range: TimeRange;
  /** Recent half hours before `range`, oldest first. May be empty. */
  history: EnergyInterval[];
}

/** Rejects with the `AppError` `forecastUnavailable`. */
export interface ForecastSource {
  readForecast(request: ForecastRequest): Promise<SolarForecast[]>;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Shows nothing while permission is not granted. */
  notify(notification: LocalNotification): Promise<void>;
  /** The system delivers it at `at`, whether or not the app runs. */
  schedule(notification: LocalNotification, at: Timestamp): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface PdfDocument {
  html: string;
  /** Includes the `.pdf` extension. */
  fileName: string;
}

export interface PdfExporter {
  /** Renders A4 pages and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}

export interface Widget {
  update(data: WidgetData): Promise<void>;
  /** Reports the tapped widget's plant, also when the tap launched the app. */
  subscribeToTaps(listener: (plantId: string) => void): Unsubscribe;
}

export interface Haptics {
  playSelection(): void;
}

/** Everything outside the app's own code. An entry point supplies it. */
export interface Adapters {
  billing: Billing;
  clock: Clock;
  cloud: InverterCloud;
  forecastSource: ForecastSource;
  haptics: Haptics;
  network: Network;
  notifier: Notifier;
  pdfExporter: PdfExporter;
  preferenceStorage: PreferenceStorage;
  reviewPrompt: ReviewPrompt;
  secureStorage: SecureStorage;
  tariffFeed: TariffFeed;
  widget: Widget;
}
