import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';

interface RegionPickerProps {
  regionCode?: string;
  onChange: (regionCode: string) => void;
}

export function RegionPicker({
  regionCode,
  onChange,
}: RegionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { regions } = useServices().tariffFeed;
  const [isOpen, setIsOpen] = useState(false);
  const region = regions.find(({ code }) => code === regionCode);
  const sortedRegions = [...regions].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  return (
    <>
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          iconColor={region ? 'primary' : 'warning'}
          title={t(region ? 'tariff.region.title' : 'tariff.region.choose')}
          description={region?.name ?? t('tariff.region.hint')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet
          title={t('tariff.region.title')}
          subtitle={t('tariff.region.hint')}
          onClose={() => setIsOpen(false)}
        >
          <ListGroup>
            {sortedRegions.map(({ code, name }) => (
              <RadioRow
                key={code}
                title={name}
                isSelected={code === regionCode}
                onPress={() => {
                  setIsOpen(false);
                  onChange(code);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
