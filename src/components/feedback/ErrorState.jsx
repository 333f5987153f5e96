import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import {getErrorMessage, isInaccessible, OFFLINE_ERROR} from '../../utils/errors';
import EmptyState from './EmptyState';

function describeError(error) {
  if (error.status === 403) {
    return {icon: LockClosedIcon, title: 'Not allowed', message: error.message};
  }
  if (error.status === 404) {
    return {icon: MagnifyingGlassIcon, title: 'Not found', message: error.message};
  }
  if (error.code === OFFLINE_ERROR.code) {
    const message = 'This will load as soon as you’re back online.';
    return {icon: SignalSlashIcon, title: 'No connection', message};
  }
  return {
    icon: ExclamationTriangleIcon,
    title: 'This didn’t load',
    message: getErrorMessage(error),
  };
}

/** @param {{error: import('../../utils/errors').ApiError, onRetry: () => void}} props */
export default function ErrorState({error, isRetrying, onRetry}) {
  const retryAction = {label: 'Retry', isBusy: isRetrying, onPress: () => onRetry()};

  return <EmptyState {...describeError(error)} action={!isInaccessible(error) && retryAction} />;
}
