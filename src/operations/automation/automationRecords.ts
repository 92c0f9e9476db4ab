import {
  automationSettingsRepository,
  DEFAULT_AUTOMATION_SETTINGS,
} from '@/database/automationSettingsRepository';
import {
  automationStateRepository,
  INITIAL_AUTOMATION_STATE,
} from '@/database/automationStateRepository';
import { controlsRepository } from '@/database/controlsRepository';
import { correctionRepository } from '@/database/correctionRepository';
import type { PlantRepository } from '@/database/createRepository';
import { dispatchSlotRepository } from '@/database/dispatchSlotRepository';
import { manualScheduleRepository } from '@/database/manualScheduleRepository';
import {
  INITIAL_OWNERSHIP,
  ownershipRepository,
} from '@/database/ownershipRepository';
import { getPlant, PLANT_RECORD_TYPE } from '@/database/plantRepository';
import { profileRepository } from '@/database/profileRepository';
import { ruleRepository } from '@/database/ruleRepository';
import { snapshotRepository } from '@/database/snapshotRepository';
import { tariffRepository } from '@/database/tariffRepository';
import { getPlantDetails } from '@/operations/plants/getPlantDetails';
import type {
  AutomationRecords,
  AutomationSettings,
  AutomationState,
  Ownership,
} from '@/types/automation';
import type { Services } from '@/types/services';

/** The types that `readAutomationRecords` reads. */
export const AUTOMATION_RECORD_TYPES = [
  PLANT_RECORD_TYPE,
  ...[
    automationSettingsRepository,
    automationStateRepository,
    controlsRepository,
    correctionRepository,
    dispatchSlotRepository,
    manualScheduleRepository,
    ownershipRepository,
    profileRepository,
    ruleRepository,
    snapshotRepository,
    tariffRepository,
  ].map(repository => repository.recordType),
];

export async function readAutomationRecords(
  { database }: Services,
  plantId: string,
): Promise<AutomationRecords> {
  const read = <Value>(
    repository: PlantRepository<Value>,
  ): Promise<Value | undefined> => repository.get(database, plantId);
  const [
    plant,
    details,
    settings = DEFAULT_AUTOMATION_SETTINGS,
    state = INITIAL_AUTOMATION_STATE,
    ownership = INITIAL_OWNERSHIP,
    rules = [],
    dispatchSlots = [],
    tariff,
    profile,
    snapshot,
    controls,
    manualSchedule,
  ] = await Promise.all([
    getPlant(database, plantId),
    getPlantDetails(database, plantId),
    read(automationSettingsRepository),
    read(automationStateRepository),
    read(ownershipRepository),
    read(ruleRepository),
    read(dispatchSlotRepository),
    read(tariffRepository),
    read(profileRepository),
    read(snapshotRepository),
    read(controlsRepository),
    read(manualScheduleRepository),
  ]);
  return {
    plant,
    details,
    settings,
    state,
    ownership,
    rules,
    dispatchSlots,
    tariff,
    profile,
    snapshot,
    controls,
    manualSchedule,
  };
}

export function patchAutomationSettings(
  { database }: Services,
  plantId: string,
  { choices, ...patch }: Partial<AutomationSettings>,
): Promise<AutomationSettings> {
  return automationSettingsRepository.update(
    database,
    plantId,
    (settings = DEFAULT_AUTOMATION_SETTINGS) => ({
      ...settings,
      ...patch,
      choices: { ...settings.choices, ...choices },
    }),
  );
}

export function patchAutomationState(
  { database }: Services,
  plantId: string,
  patch: Partial<AutomationState>,
): Promise<AutomationState> {
  return automationStateRepository.update(
    database,
    plantId,
    (state = INITIAL_AUTOMATION_STATE) => ({ ...state, ...patch }),
  );
}

export function patchOwnership(
  { database }: Services,
  plantId: string,
  patch: Partial<Ownership>,
): Promise<Ownership> {
  return ownershipRepository.update(
    database,
    plantId,
    (ownership = INITIAL_OWNERSHIP) => ({ ...ownership, ...patch }),
  );
}
