import type { OverrideKind, Overrides } from '@/types/control';

export const OVERRIDE_KINDS: OverrideKind[] = ['charge', 'discharge', 'export'];

export function isOverrideOn(
  overrides: Overrides,
  kind: OverrideKind,
): boolean {
  return overrides[`${kind}On`];
}
