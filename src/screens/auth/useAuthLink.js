import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch} from 'react-redux';

import {showToast} from '../../components/feedback/toast';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {
  useCompleteEmailChangeMutation,
  usePreviewLinkMutation,
  useVerifyLinkMutation,
} from '../../services/api';
import {startSession} from '../../store/sessionThunks';
import {openPasswordForm} from './openPasswordForm';

/**
 * Consumes a mailed link, unless that needs the user first. `status` is 'loading', 'failed' (with
 * `error`), or 'needsSwitch' or 'needsOwner' (with the preview as `link`).
 */
export function useAuthLink(token) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [state, setState] = useState({status: 'loading'});
  const [previewLink] = usePreviewLinkMutation();
  const [verifyLink] = useVerifyLinkMutation();
  const [completeEmailChange] = useCompleteEmailChangeMutation();

  async function signIn(link) {
    const session = await verifyLink({challengeAnswer: {token}}).unwrap();
    await dispatch(startSession(session));
    if (session.user.id === user?.id) {
      navigation.goBack();
      showToast({message: user.isEmailVerified ? 'You’re signed in.' : 'Email verified'});
    }
    if (link.purpose === 'password_reset') {
      dispatch(openPasswordForm());
    }
  }

  async function changeEmail(link) {
    if (link.email !== user?.pendingEmail) {
      setState({status: 'needsOwner', link});
      return;
    }
    await completeEmailChange({challengeAnswer: {token}}).unwrap();
    navigation.goBack();
    showToast({message: 'Email changed'});
  }

  async function openLink() {
    const link = await previewLink({linkPreviewRequest: {token}}).unwrap();
    if (link.purpose === 'email_change') {
      await changeEmail(link);
    } else if (user && user.email !== link.email) {
      setState({status: 'needsSwitch', link});
    } else {
      await signIn(link);
    }
  }

  async function runStep(step) {
    setState({status: 'loading'});
    try {
      await step();
    } catch (error) {
      setState({status: 'failed', error});
    }
  }

  const handleMount = useEffectEvent(() => runStep(openLink));
  useEffect(() => {
    handleMount();
  }, []);

  return {
    ...state,
    retryLink: () => runStep(openLink),
    switchAccount: () => runStep(() => signIn(state.link)),
  };
}
