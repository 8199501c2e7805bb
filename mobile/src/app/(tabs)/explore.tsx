import { SEARCH_LENGTH, type SearchScope } from '@pet-social/domain';
import { IconButton, Notice, ScreenFrame, Segments, TextField } from '@pet-social/kit';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { RecentPets } from '@/components/explore/recent-pets';
import { SearchResults } from '@/components/explore/search-results';
import { useSearch } from '@/data/explore';
import { usePaged } from '@/data/reads/use-paged';
import { useConnection } from '@/lib/connection';

const SCOPES = [
  { value: 'name', label: 'Name' },
  { value: 'breed', label: 'Breed' },
  { value: 'owner', label: 'Owner' },
] as const;

const SEARCHED: Record<SearchScope, string> = {
  name: 'pet’s name',
  breed: 'breed or species',
  owner: 'name or @handle',
};

/** So that a browser's Back and Reload find the search again. */
function useSearchInAddress({ q, scope }: { q?: string; scope?: SearchScope }): void {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const address = useLocalSearchParams();
  const isInAddress = address.q === q && address.scope === scope;
  useEffect(() => {
    if (!isInAddress) navigation.setParams({ q, scope });
  }, [navigation, isInAddress, q, scope]);
}

export default function ExploreScreen(): ReactElement {
  const opened = useLocalSearchParams<{ q?: string; scope?: string }>();
  const [typed, setTyped] = useState(String(opened.q ?? ''));
  const [scope, setScope] = useState(SCOPES.find(({ value }) => value === opened.scope)?.value ?? 'name');
  const recent = usePaged('listRecentPets', {});
  const results = useSearch(typed, scope);
  useSearchInAddress(results?.query ?? {});
  const online = useConnection() === 'online';
  const showsResults = results && (online || results.data);
  return (
    <ScreenFrame
      title="Explore"
      caption="Pets from all over the world"
      header={
        <>
          <TextField
            label="Search"
            hideLabel
            icon="search"
            placeholder={`By ${SEARCHED[scope]}, ${SEARCH_LENGTH.min}+ letters`}
            value={typed}
            onChangeText={setTyped}
            maxLength={SEARCH_LENGTH.max}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
              typed !== '' && <IconButton icon="close" tone="soft" label="Clear search" onPress={() => setTyped('')} />
            }
          />
          <Segments label="Search by" options={SCOPES} value={scope} onChange={setScope} />
          {!online && <Notice tone="caution" message="Showing the last results. A new search needs a connection." />}
        </>
      }
    >
      {showsResults ? (
        <SearchResults list={results} searched={SEARCHED[results.query.scope]} onClear={() => setTyped('')} />
      ) : (
        <RecentPets list={recent} />
      )}
    </ScreenFrame>
  );
}
