import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '@/components/ui/Footnote';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { WidgetInstructions } from '@/components/widget/WidgetInstructions';
import { WidgetPlantChoice } from '@/components/widget/WidgetPlantChoice';
import { WidgetPreviewCard } from '@/components/widget/WidgetPreviewCard';
import { WIDGET_STALE_AFTER_MINUTES } from '@/domain/widget/formatWidget';

export function WidgetSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('widget.settings.title')}
          subtitle={t('widget.settings.subtitle')}
          hasBackButton
        />
      }
    >
      <WidgetPreviewCard />
      <WidgetPlantChoice />
      <WidgetInstructions />
      <Footnote
        text={t('widget.settings.footnote', {
          minuteCount: WIDGET_STALE_AFTER_MINUTES,
        })}
      />
    </Screen>
  );
}
