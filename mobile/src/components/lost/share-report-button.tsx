import { formatCoordinates, isolate, mapAddress, type LostReport, type PetSummary } from '@pet-social/domain';
import { Button } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { speciesAndBreed } from '@/components/pets/pet-words';
import { useAppLink } from '@/data/app-link';
import { shareText } from '@/lib/device/share-link';
import { formatDateTime } from '@/lib/format-date';

interface ShareReportProps {
  pet: Pick<PetSummary, 'name' | 'speciesName' | 'breed'>;
  report: LostReport;
}

/** The link needs an account, so the text says all that a passer-by needs. */
function notice({ pet, report }: ShareReportProps, link: string): string {
  const lines = [
    `Lost pet: ${isolate(pet.name)} (${isolate(speciesAndBreed(pet))})`,
    report.description,
    `Last seen ${formatDateTime(report.lastSeenAt)} at ${formatCoordinates(report)}`,
    mapAddress('web', report),
    report.contactNote && `Contact: ${report.contactNote}`,
    `See photos or report a sighting: ${link}`,
  ];
  return lines.filter(Boolean).join('\n');
}

export function ShareReportButton(props: ShareReportProps): ReactElement {
  const link = useAppLink(`/lost/${props.report.id}`);
  return (
    <Button
      variant="outlined"
      icon="share-outline"
      label="Share this alert"
      onPress={() => shareText(notice(props, link))}
    />
  );
}
