import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';

import EmptyState from '../../components/feedback/EmptyState';

export default function NoMatchesState({onReset}) {
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="No one matches"
      message="Try fewer words or another filter."
      action={{label: 'Show everyone', onPress: onReset}}
    />
  );
}
