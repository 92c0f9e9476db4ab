import type { OverrideKind, Overrides } from '@/types/control';

export const OVERRIDE_KINDS: OverrideKind[] = ['charge', 'discharge', 'export'];

export const ALL_OVERRIDES_ON: Overrides = {
  chargeOn: true,
  dischargeOn: true,
  exportOn: true,
};

export function isOverrideOn(
  overrides: Overrides,
  kind: OverrideKind,
): boolean {
  return overrides[`${kind}On`];
}
