import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {showToast} from '../../../components/feedback/toast';
import {submitCardScan} from '../../../store/connectionOutbox';

/**
 * Returns a function that adds the card's owner to the contacts and replaces the current screen with
 * the contact. If it cannot, it calls `onNotice` with a key of `SCAN_NOTICES`.
 */
export function useOpenCard(onNotice) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useCallback(
    async cardToken => {
      let connection;
      try {
        connection = await dispatch(submitCardScan(cardToken));
      } catch (error) {
        onNotice(error.code === 'own_card' ? 'ownCard' : 'unavailable');
        return;
      }
      if (!connection) {
        onNotice('queued');
        return;
      }
      showToast({message: `${connection.contact.name} is in your contacts`});
      if (navigation.isFocused()) {
        navigation.replace('ContactDetail', {connectionId: connection.id});
      }
    },
    [dispatch, navigation, onNotice],
  );
}
