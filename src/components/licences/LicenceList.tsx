import type { ReactElement } from 'react';
import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Licence } from '@/types/licence';

import licences from './licences.json';

export function LicenceList(): ReactElement {
  const [openLicence, setOpenLicence] = useState<Licence>();
  return (
    <>
      <ListGroup>
        {licences.map(licence => (
          <ListRow
            key={licence.packageName}
            title={licence.packageName}
            description={licence.spdxId}
            onPress={licence.text ? () => setOpenLicence(licence) : undefined}
          />
        ))}
      </ListGroup>
      {openLicence && (
        <Sheet
          title={openLicence.packageName}
          subtitle={openLicence.spdxId}
          onClose={() => setOpenLicence(undefined)}
        >
          <Card>
            <Text variant="caption" selectable>
              {openLicence.text}
            </Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
