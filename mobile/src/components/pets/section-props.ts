import type { PetProfile } from '@pet-social/domain';
import type { ReactNode } from 'react';

/** What each section of Pet Profile is given. */
export interface SectionProps {
  pet: PetProfile;
  /** The profile and the segments, which scroll with the section's list. */
  header: ReactNode;
}
