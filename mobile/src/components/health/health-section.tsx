import { dueStatus, PAGE_SIZE } from '@pet-social/domain';
import { Button, Chip, ChipRow, EmptyState } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import type { SectionProps } from '@/components/pets/section-props';
import { useHealthEntries } from '@/data/health';
import { useLoadWhile } from '@/data/reads/use-paged';
import { today } from '@/lib/timeline';
import { EntryCard } from './entry-card';
import { ENTRY_TYPE_OPTIONS } from './entry-types';
import { useTypeFilter } from './type-filter';

export function HealthSection({ pet, header }: SectionProps): ReactElement {
  const list = useHealthEntries(pet.id);
  const [type, setType] = useTypeFilter();
  const items = type ? list.items.filter((entry) => entry.type === type) : list.items;
  useLoadWhile(list, items.length < PAGE_SIZE);
  const isOwner = pet.ownerOnly !== null;
  const openEditor = (params: { entryId?: string } = {}): void =>
    router.push({ pathname: '/pet/[id]/health-entry', params: { id: pet.id, ...params } });

  const empty = type ? (
    <EmptyState
      icon="funnel-outline"
      title="No entries of this type"
      action={{ label: 'Show all', onPress: () => setType(undefined) }}
    />
  ) : (
    <EmptyState
      icon="medkit-outline"
      title={isOwner ? 'No health entries yet' : 'No public health entries'}
      message={
        isOwner
          ? 'Keep vet visits and vaccinations here. They stay private unless you make them public.'
          : 'Health entries are private unless the owner makes them public.'
      }
    />
  );
  return (
    <PagedList
      list={{ ...list, items }}
      header={
        <>
          {header}
          {isOwner && <Button variant="outlined" icon="add" label="Add a health entry" onPress={() => openEditor()} />}
          {list.items.length > 0 && (
            <ChipRow>
              {ENTRY_TYPE_OPTIONS.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  selected={value === type}
                  onPress={() => setType(value === type ? undefined : value)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      renderItem={(entry) =>
        // Others are not told what is due, because the entry that settles it may be private.
        isOwner ? (
          <EntryCard
            entry={entry}
            due={dueStatus(entry, list.items, today())}
            onEdit={() => openEditor({ entryId: entry.id })}
          />
        ) : (
          <EntryCard entry={entry} />
        )
      }
      empty={empty}
    />
  );
}
