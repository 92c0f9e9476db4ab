import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { isOverrideOn } from '@/domain/control/overrides';
import { useFormatters } from '@/hooks/useFormatters';
import { useOverrideChange } from '@/hooks/useOverrideChange';
import { useWriteRestriction } from '@/hooks/useWriteRestriction';
import type {
  OverrideChange,
  OverrideKind,
  PlantControls,
} from '@/types/control';

import { BaselineSheet } from './BaselineSheet';
import { OverrideTile } from './OverrideTile';

interface OverrideToggleProps {
  kind: OverrideKind;
  controls: PlantControls;
}

/** One toggle, with the questions that can precede its write. */
export function OverrideToggle({
  kind,
  controls: { state, blocks },
}: OverrideToggleProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const isRestricted = useWriteRestriction() !== undefined;
  const write = useOverrideChange();
  const [question, setQuestion] = useState<'timer' | 'baseline'>();

  const block = blocks[kind];
  const isAllowed = isOverrideOn(state.overrides, kind);
  // A rule's block leaves the owner's own toggle on.
  const isOn = isAllowed || block?.source === 'rule';

  function send(details?: Partial<OverrideChange>): void {
    setQuestion(undefined);
    write.mutate({ kind, isOn: !isOn, ...details });
  }

  function requestChange(): void {
    if (!isOn && state.missingBaselines.includes(kind)) {
      setQuestion('baseline');
    } else if (isOn && kind === 'discharge' && !state.mode.isTimerOn) {
      setQuestion('timer');
    } else {
      send();
    }
  }

  function getStatus(): string {
    if (write.isPending) {
      return t('dashboard.overrides.waiting');
    }
    if (block?.source === 'owner') {
      const time = formatRecentTime(block.since);
      return t('dashboard.overrides.offSince', { time });
    }
    if (block?.source === 'rule') {
      return t('dashboard.overrides.blockedByRule');
    }
    return t(`dashboard.overrides.${isOn ? 'allowed' : 'off'}`);
  }

  return (
    <>
      <OverrideTile
        kind={kind}
        status={getStatus()}
        isOn={write.isPending ? write.variables.isOn : isOn}
        isBusy={write.isPending}
        isDisabled={isRestricted}
        isHighlighted={isAllowed && !isRestricted}
        onChange={requestChange}
      />
      {question === 'timer' && (
        <ConfirmSheet
          title={t('dashboard.overrides.timer.title')}
          message={t('dashboard.overrides.timer.message')}
          confirmLabel={t('dashboard.overrides.timer.confirm')}
          onConfirm={() => send({ enableTimer: true })}
          onCancel={() => setQuestion(undefined)}
        />
      )}
      {question === 'baseline' && (
        <BaselineSheet
          kind={kind}
          ratedPowerW={state.limits.ratedPowerW}
          onConfirm={consent => send({ consent })}
          onCancel={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
