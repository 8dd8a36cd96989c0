import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/Form/SearchField';
import { pagedList } from '../../components/Screen/pagedList';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/Screen/ScreenList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaging } from '../../hooks/usePaging';
import { useServices } from '../../hooks/useStore';
import { useSearchQuery } from '../../redux/recordsApi';
import { ResultCard } from './components/ResultCard';
import { useOpenResult } from './useOpenResult';

export function SearchScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  const [query, setQuery] = useState('');
  const paging = usePaging(query);
  const results = useSearchQuery({ query, limit: paging.limit });
  const openResult = useOpenResult();
  const { search } = useServices();
  useEffect(() => {
    search.warmCache();
  }, [search]);

  return (
    <Screen
      narrow
      eyebrow="Archived projects too"
      title="Search"
      onBack={goBack}
    >
      <ScreenList
        top={
          <SearchField
            label="Search everything"
            value={query}
            onChange={setQuery}
            autoFocus
          />
        }
        {...pagedList(
          results,
          paging,
          (result, index) => (
            <ResultCard key={index} result={result} onPress={openResult} />
          ),
          results.data?.hadWords ? (
            <EmptyState
              glyph={SearchX}
              title="Nothing found"
              message="Try fewer words, or just part of one."
            />
          ) : (
            <EmptyState
              glyph={Search}
              title="Find anything"
              message="Any part of a word finds projects, todos, steps, notes and resources."
            />
          ),
        )}
      />
    </Screen>
  );
}
