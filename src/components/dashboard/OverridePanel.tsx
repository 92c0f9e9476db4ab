import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { OVERRIDE_KINDS } from '@/domain/control/overrides';
import type { ControlsView } from '@/hooks/useControls';
import { SPACING } from '@/theme/metrics';

import { OVERRIDE_ICONS, OverrideTile } from './OverrideTile';
import { OverrideToggle } from './OverrideToggle';

const TILE_HEIGHT = 96;

/** The three toggles, and what each one that is off means. */
export function OverridePanel({
  controls,
  error,
}: ControlsView): ReactElement | null {
  const { t } = useTranslation();
  if (controls?.state.access === 'unsupported') {
    return null;
  }
  return (
    <>
      <View style={styles.row}>
        {OVERRIDE_KINDS.map(kind => {
          if (controls) {
            return (
              <OverrideToggle key={kind} kind={kind} controls={controls} />
            );
          }
          return error ? (
            <OverrideTile
              key={kind}
              kind={kind}
              status={t('dashboard.overrides.unknown')}
              isOn={false}
              isHighlighted={false}
              isDisabled
              onChange={() => undefined}
            />
          ) : (
            <Skeleton key={kind} height={TILE_HEIGHT} style={styles.skeleton} />
          );
        })}
      </View>
      {OVERRIDE_KINDS.filter(kind => controls?.blocks[kind]).map(kind => (
        <Notice
          key={kind}
          icon={OVERRIDE_ICONS[kind]}
          message={t(
            controls?.blocks[kind]?.source === 'rule'
              ? 'dashboard.overrides.effects.exportRule'
              : `dashboard.overrides.effects.${kind}`,
          )}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING },
  skeleton: { flex: 1 },
});
