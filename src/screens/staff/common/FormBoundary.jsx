import {useState} from 'react';

import ErrorState from '../../../components/feedback/ErrorState';
import Screen from '../../../components/layout/Screen';
import FormSkeleton from './FormSkeleton';

export const FORM_QUERY_OPTIONS = {refetchOnMountOrArgChange: true};

/**
 * Renders `children(data)` with the first server response to `query`, which must have
 * FORM_QUERY_OPTIONS. A form that started from the cache could overwrite a colleague's change.
 */
export default function FormBoundary({title, query, children}) {
  const [mountTime] = useState(Date.now);
  const [initialData, setInitialData] = useState(null);

  if (initialData) {
    return children(initialData);
  }
  if (query.fulfilledTimeStamp >= mountTime) {
    setInitialData(query.data);
  }
  return (
    <Screen title={title}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <FormSkeleton />
      )}
    </Screen>
  );
}
