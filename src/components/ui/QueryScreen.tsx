import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { NotFoundScreen } from './NotFoundScreen';
import { QueryStatus } from './QueryStatus';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface QueryScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders a loading, error or not-found screen until `query` has data. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.data === null) return <NotFoundScreen />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryStatus query={query} />
    </Screen>
  );
}
