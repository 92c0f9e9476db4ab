import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';

export interface SectionProps {
  fakes: FakeAdapters;
  /** Closes the panel, so that the owner sees an action's effect. */
  onClose: () => void;
}
