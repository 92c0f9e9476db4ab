import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/Footnote';
import { Sheet } from '@/components/ui/Sheet';
import { profileRepository } from '@/database/profileRepository';
import { usePlantRecord } from '@/hooks/useRecord';
import type { InverterSnapshot } from '@/types/reading';

import { InverterCard } from './InverterCard';
import { LinkLine } from './LinkLine';

/** Opens each inverter's own figures. */
export function InvertersLine({
  inverters,
}: {
  inverters: InverterSnapshot[];
}): ReactElement {
  const { t } = useTranslation();
  const profile = usePlantRecord(profileRepository);
  const [isOpen, setIsOpen] = useState(false);
  const topology =
    profile?.topology === 'independent' ? 'independent' : 'parallel';
  const title = t(`dashboard.inverters.${topology}`, {
    count: inverters.length,
  });
  return (
    <>
      <LinkLine
        icon="sitemap-outline"
        color="onSurfaceVariant"
        text={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {inverters.map(inverter => (
            <InverterCard
              key={inverter.serial}
              inverter={inverter}
              isControlled={inverter.serial === profile?.controlledSerial}
            />
          ))}
          <Footnote text={t('dashboard.inverters.footnote')} />
        </Sheet>
      )}
    </>
  );
}
