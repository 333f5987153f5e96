import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {hasBlockingError} from '../../utils/errors';
import ErrorState from './ErrorState';

/** Renders `children(data)`, `skeleton` or the error state of an RTK Query result. */
export default function QueryBoundary({query, skeleton, children}) {
  const {currentData, error, isFetching, refetch} = query;
  useRefetchOnFocus(query);

  if (hasBlockingError(query)) {
    return <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
  }
  return currentData === undefined ? skeleton : children(currentData);
}
