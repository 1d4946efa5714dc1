import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { ErrorState } from './states';

interface PaginationFooterProps {
  query: UseInfiniteQueryResult;
  label?: string;
  testId: string;
}

/** The error of a paginated list, and the button that loads its next page. */
export function PaginationFooter({
  query,
  label = 'Show more',
  testId,
}: PaginationFooterProps): ReactElement {
  return (
    <>
      {query.error && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          disabled={query.isFetching}
          onClick={() => void query.fetchNextPage()}
          data-testid={testId}
        >
          {label}
        </Button>
      )}
    </>
  );
}
