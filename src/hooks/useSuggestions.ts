import { useEffect, useMemo, useState } from 'react';
import type { Candidate, Suggestion } from 'src/domain/suggestions/candidate';
import { findSuggestions } from 'src/domain/suggestions/findSuggestions';
import { useServices, useStores } from 'src/hooks/appContext';
import { loadCandidates } from 'src/store/loadCandidates';

/** Ranks the sources once at mount, and filters them on each keystroke. The best is first. */
export function useSuggestions(query: string, limit: number): Suggestion[] {
  const stores = useStores();
  const { clock } = useServices();
  const [candidates, setCandidates] = useState<Candidate[]>([]);
  useEffect(() => {
    void loadCandidates(stores, clock.getTime()).then(setCandidates);
  }, [stores, clock]);
  return useMemo(() => findSuggestions(candidates, query, limit), [candidates, query, limit]);
}
