import type { AutomationRecords } from '@/types/automation';

export interface AutomationProps {
  records: AutomationRecords;
}
