import type { BandCheck, TariffDraft } from '@/domain/tariff/tariffDraft';

export interface TariffSectionProps {
  draft: TariffDraft;
  check: BandCheck;
  onChange: (changes: Partial<TariffDraft>) => void;
}
