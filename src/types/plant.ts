export type PlantStatus = 'online' | 'offline' | 'fault';

export interface PlantLocation {
  lat: number;
  lon: number;
  arrayKwp: number;
}

export interface Plant {
  id: string;
  name: string;
  /** Solar array size, or 0 when the cloud has none. */
  capacityKw: number;
  status: PlantStatus;
  inverterSerials: string[];
  /** IANA name. Every clock time of the plant is in this zone. */
  timeZone: string;
}

/** The planner's physical inputs. An absent value is unknown. */
export interface PlantDetails extends Partial<PlantLocation> {
  batteryKwh?: number;
  /** Grid charge power of the whole plant. */
  chargePowerW?: number;
}

/**
 * `single` and `parallel` plants have one schedule. An `independent` plant has
 * several, and the app controls only that of `controlledSerial`.
 */
export type PlantTopology = 'single' | 'parallel' | 'independent';

/** Slow-changing facts that the cloud reports for a plant with inverters. */
export interface PlantProfile {
  topology: PlantTopology;
  /** The master inverter, which receives every write. */
  controlledSerial: string;
  details: PlantDetails;
  /** True when Sunsynk's own tariff feature may rewrite the schedule. */
  hasCompetingController: boolean;
}
