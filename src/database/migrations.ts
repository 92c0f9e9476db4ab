/**
 * Migration N is at index N - 1. A released migration never changes: append a
 * new one, also when the JSON of a stored record changes shape.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE app_records (
    type TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
  CREATE TABLE plants (
    id TEXT PRIMARY KEY,
    list_index INTEGER,
    value TEXT NOT NULL
  );
  CREATE TABLE plant_records (
    plant_id TEXT NOT NULL REFERENCES plants ON DELETE CASCADE,
    type TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (plant_id, type)
  );
  CREATE TABLE daily_stats (
    plant_id TEXT NOT NULL REFERENCES plants ON DELETE CASCADE,
    date TEXT NOT NULL,
    gen_kwh REAL,
    load_kwh REAL,
    import_kwh REAL,
    export_kwh REAL,
    charge_kwh REAL,
    discharge_kwh REAL,
    PRIMARY KEY (plant_id, date)
  ) WITHOUT ROWID;
  CREATE TABLE energy_intervals (
    plant_id TEXT NOT NULL REFERENCES plants ON DELETE CASCADE,
    start INTEGER NOT NULL,
    gen_kwh REAL,
    load_kwh REAL,
    import_kwh REAL,
    export_kwh REAL,
    charge_kwh REAL,
    discharge_kwh REAL,
    PRIMARY KEY (plant_id, start)
  ) WITHOUT ROWID;
  CREATE TABLE synced_periods (
    plant_id TEXT NOT NULL REFERENCES plants ON DELETE CASCADE,
    period TEXT NOT NULL,
    synced_at INTEGER NOT NULL,
    PRIMARY KEY (plant_id, period)
  ) WITHOUT ROWID;
  CREATE TABLE alert_events (
    id TEXT PRIMARY KEY,
    plant_id TEXT REFERENCES plants ON DELETE CASCADE,
    type TEXT NOT NULL,
    at INTEGER NOT NULL,
    title TEXT NOT NULL,
    message TEXT NOT NULL,
    read INTEGER NOT NULL
  );
  CREATE INDEX alert_events_by_time ON alert_events (at);
  `,
];
