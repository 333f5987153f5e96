import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Platform} from 'react-native';

/**
 * Returns false on iOS until the screen's push transition ends. UIKit can refuse a presentation
 * before then, and Modal does not retry it. Call this in a component that mounts with the screen.
 */
export function useCanPresentModal() {
  const navigation = useNavigation();
  const [canPresentModal, setCanPresentModal] = useState(Platform.OS !== 'ios');

  useEffect(
    () => navigation.addListener('transitionEnd', () => setCanPresentModal(true)),
    [navigation],
  );

  return canPresentModal;
}
