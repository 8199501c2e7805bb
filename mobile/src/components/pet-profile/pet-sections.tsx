import type { PetProfile } from '@pet-social/domain';
import { Segments } from '@pet-social/kit';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createScrollMemory, KeptScroll } from '@/components/common/kept-scroll';
import { FamilySection } from '@/components/family/family-section';
import { GallerySection } from '@/components/gallery/gallery-section';
import { HealthSection } from '@/components/health/health-section';
import { MilestonesSection } from '@/components/milestones/milestones-section';
import { Arrival, Landmark } from './landmark';

const SECTIONS = [
  { value: 'gallery', label: 'Gallery', List: GallerySection },
  { value: 'milestones', label: 'Milestones', List: MilestonesSection },
  { value: 'health', label: 'Health', List: HealthSection },
  { value: 'family', label: 'Family', List: FamilySection },
] as const;

interface PetSectionsProps {
  pet: PetProfile;
  /** From the address, so it can be anything. */
  section: string | undefined;
  onScroll: (offset: number) => void;
  /** The profile above the segments. */
  children: ReactNode;
}

/** The screen is one virtualised list: the chosen section's, with the profile as its header. */
export function PetSections({ pet, section, onScroll, children }: PetSectionsProps): ReactElement {
  const [scrollMemory, setScrollMemory] = useState(() => createScrollMemory(onScroll));
  const { show } = useLocalSearchParams<{ show?: string }>();
  const headerRef = useRef<View>(null);
  const { height } = useWindowDimensions();
  const address = show ?? section;
  // A section that the member picks changes the address too, and must not move the screen.
  const [reached, setReached] = useState<(string | undefined)[]>([]);

  function scrollTo(marker: View): void {
    if (!headerRef.current) return;
    marker.measureLayout(headerRef.current, (_left, top) => {
      const offset = Math.max(0, top);
      setReached([address]);
      setScrollMemory(createScrollMemory(onScroll, { offset, bottom: offset + height }));
    });
  }

  function pick(next: string): void {
    setReached([address, next]);
    router.setParams({ section: next, show: undefined });
  }

  const { value, List } = SECTIONS.find((each) => each.value === section) ?? SECTIONS[0];
  const arrival = { name: show ?? (section && 'sections'), scrollTo: reached.includes(address) ? undefined : scrollTo };
  const header = (
    <View ref={headerRef} collapsable={false} className="gap-4">
      <Arrival value={arrival}>
        {children}
        <Landmark name="sections" plain>
          <Segments label="Sections" options={SECTIONS} value={value} onChange={pick} />
        </Landmark>
      </Arrival>
    </View>
  );
  return (
    <KeptScroll value={scrollMemory}>
      <List pet={pet} header={header} />
    </KeptScroll>
  );
}
