import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import type { ColorName } from '@/theme/palette';
import type { PlantStatus } from '@/types/plant';

const STATUS_COLORS: Record<PlantStatus, ColorName> = {
  online: 'primary',
  offline: 'onSurfaceVariant',
  fault: 'error',
};

export function StatusTag({ status }: { status: PlantStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag label={t(`plants.status.${status}`)} color={STATUS_COLORS[status]} />
  );
}
