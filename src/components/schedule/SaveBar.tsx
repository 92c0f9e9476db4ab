import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { findIgnoredStart } from '@/domain/schedule/listScheduleWarnings';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScheduleEditorState } from '@/hooks/useScheduleEditor';
import { useWriteRestriction } from '@/hooks/useWriteRestriction';
import { SPACING } from '@/theme/metrics';
import { describeError } from '@/translations/describeError';
import type { PlantControls } from '@/types/control';
import { hasErrorCode } from '@/utils/AppError';

interface SaveBarProps {
  editor: ScheduleEditorState;
  controls: PlantControls;
}

/** Says how the save is going, or why Save is disabled. */
function SaveStatus({ editor, controls }: SaveBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const restriction = useWriteRestriction();
  const { slots, faults, saveError } = editor;

  if (editor.isSaving) {
    return <Notice icon="timer-sand" message={t('schedule.save.waiting')} />;
  }
  if (saveError) {
    const ignoredSlot =
      hasErrorCode(saveError, 'writeNotConfirmed') &&
      findIgnoredStart(slots, controls.state.slots);
    return (
      <Notice
        tone="error"
        title={describeError(saveError)}
        message={
          ignoredSlot
            ? t('schedule.save.tryHalfHour', { start: ignoredSlot.start })
            : t('schedule.save.draftKept')
        }
      />
    );
  }
  if (faults.length > 0) {
    const count = new Set(faults.map(fault => fault.slotIndex)).size;
    return (
      <Text role="alert" variant="caption" color="error" align="center">
        {t('schedule.fault.blocksSave', { count })}
      </Text>
    );
  }
  if (restriction) {
    return (
      <Text variant="caption" align="center">
        {t(
          restriction === 'offline'
            ? 'schedule.save.needsConnection'
            : 'schedule.save.needsAccess',
        )}
      </Text>
    );
  }
  const pendingWrite = controls.pendingWrites.findLast(
    write => write.type === 'schedule' && isEqual(write.change.slots, slots),
  );
  return pendingWrite ? (
    <Text variant="caption" align="center">
      {t('schedule.save.unconfirmed', {
        time: formatRecentTime(pendingWrite.sentAt),
      })}
    </Text>
  ) : null;
}

export function SaveBar({ editor, controls }: SaveBarProps): ReactElement {
  const { t } = useTranslation();
  const isRestricted = useWriteRestriction() !== undefined;
  const { isSaving, faults } = editor;
  return (
    <>
      <SaveStatus editor={editor} controls={controls} />
      <View style={styles.row}>
        <Button
          variant="outlined"
          label={t('common.discard')}
          isDisabled={isSaving}
          onPress={editor.discard}
        />
        <Button
          label={t(
            isSaving ? 'schedule.save.inProgress' : 'schedule.save.action',
          )}
          isBusy={isSaving}
          isDisabled={!isSaving && (isRestricted || faults.length > 0)}
          onPress={editor.save}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING },
  save: { flex: 1 },
});
