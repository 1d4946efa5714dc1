import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { Plus, SearchX } from 'lucide-react';
import { useState, type ReactElement } from 'react';

import { listDirectoryEntries, type DirectoryEntry } from '../../api/generated';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { PaginationFooter } from '../components/PaginationFooter';
import { EmptyState, LoadingState } from '../components/states';
import './directory.css';
import { DirectoryFilters, type DirectoryFilter } from './DirectoryFilters';
import { EntryActionDialog, type EntryAction } from './EntryActionDialog';
import { EntryFormDialog } from './EntryFormDialog';
import { EntryRow } from './EntryRow';
import { DIRECTORY_QUERY_KEY } from './use-entry-mutation';

type OpenDialog = { action: 'edit'; entry?: DirectoryEntry } | { action: EntryAction; entry: DirectoryEntry };

export function DirectoryPage(): ReactElement {
  const [filter, setFilter] = useState<DirectoryFilter>({ view: 'all', query: '' });
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [outcome, setOutcome] = useState<string | null>(null);
  const directory = useInfiniteQuery({
    queryKey: [DIRECTORY_QUERY_KEY, filter],
    initialPageParam: 0,
    placeholderData: keepPreviousData,
    queryFn: async ({ pageParam, signal }) =>
      (await listDirectoryEntries({ query: { ...filter, offset: pageParam }, signal })).data,
    getNextPageParam: (page, _pages, offset) => {
      const nextOffset = offset + page.entries.length;
      return nextOffset < page.totalCount ? nextOffset : undefined;
    },
  });
  const entries = directory.data?.pages.flatMap((page) => page.entries);

  const dialogHandlers = {
    onClose: (): void => setDialog(null),
    onDone: (message: string): void => {
      setDialog(null);
      setOutcome(message);
    },
  };

  return (
    <Page
      title="Directory"
      actions={
        <Button onClick={() => setDialog({ action: 'edit' })} data-testid="directory-add-button">
          <Plus size={18} />
          Add a service
        </Button>
      }
    >
      <DirectoryFilters
        filter={filter}
        onChange={(nextFilter) => {
          setFilter(nextFilter);
          setOutcome(null);
        }}
      />
      {outcome && <Notice tone="success">{outcome}</Notice>}
      {directory.isPending && <LoadingState />}
      {entries?.length === 0 && (
        <EmptyState icon={SearchX} title="No services here">
          Change the search or the view, or add the service.
        </EmptyState>
      )}
      {entries && entries.length > 0 && (
        <div className="card directory-table">
          <table className="table">
            <thead>
              <tr>
                <th>
                  Service ({entries.length} of {directory.data?.pages[0]?.totalCount})
                </th>
                <th>Phone</th>
                <th>Source</th>
                <th>Status</th>
                <th>
                  <span className="visually-hidden">Actions</span>
                </th>
              </tr>
            </thead>
            <tbody>
              {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} onAction={(action) => setDialog({ action, entry })} />
              ))}
            </tbody>
          </table>
        </div>
      )}
      <PaginationFooter query={directory} testId="directory-more-button" />
      {dialog?.action === 'edit' && <EntryFormDialog entry={dialog.entry} {...dialogHandlers} />}
      {dialog && dialog.action !== 'edit' && <EntryActionDialog {...dialog} {...dialogHandlers} />}
    </Page>
  );
}
