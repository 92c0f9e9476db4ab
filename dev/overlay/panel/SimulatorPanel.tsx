import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';

import { ChecksSection } from './ChecksSection';
import { CloudSection } from './CloudSection';
import { HomeSection } from './HomeSection';
import { ProSection } from './ProSection';
import type { SectionProps } from './section';

const SECTIONS = {
  Home: HomeSection,
  Cloud: CloudSection,
  Pro: ProSection,
  Checks: ChecksSection,
};

type SectionName = keyof typeof SECTIONS;

const SECTION_OPTIONS = (Object.keys(SECTIONS) as SectionName[]).map(name => ({
  value: name,
  label: name,
}));

export function SimulatorPanel({ fakes, onClose }: SectionProps): ReactElement {
  const queryClient = useQueryClient();
  const [sectionName, setSectionName] = useState<SectionName>('Home');
  const Section = SECTIONS[sectionName];

  function refreshAndClose(): void {
    void queryClient.invalidateQueries();
    onClose();
  }

  return (
    <Sheet
      title="Simulator"
      subtitle="Changes show when you close this panel"
      onClose={refreshAndClose}
      footer={
        <SegmentedControl
          label="Simulator section"
          options={SECTION_OPTIONS}
          value={sectionName}
          onChange={setSectionName}
        />
      }
    >
      <Section fakes={fakes} onClose={refreshAndClose} />
    </Sheet>
  );
}
