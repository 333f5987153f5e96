import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import Button from '../../components/buttons/Button';
import PersonRow from '../../components/lists/PersonRow';
import DeferredConfirmSheet from '../../components/sheets/DeferredConfirmSheet';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useConfirmSignUpMutation, useRejectSignUpMutation} from '../../services/api';
import {startSession, storeAccount} from '../../store/sessionThunks';
import {radii} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {formatDate} from '../../utils/dates';
import AuthLayout from './AuthLayout';
import {openPasswordForm} from './openPasswordForm';

/** Follows a first verification on another device, because anyone can sign up with any address. */
export default function SignUpReviewScreen() {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const user = useCurrentUser();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [confirmSignUp] = useConfirmSignUpMutation();
  const [rejectSignUp] = useRejectSignUpMutation();

  const [keepAccount, isKeeping] = useAsyncAction(async () => {
    const account = await confirmSignUp().unwrap();
    await dispatch(storeAccount(account));
    // The verification cleared the password that was chosen at sign-up.
    if (!account.hasPassword) {
      dispatch(openPasswordForm());
    }
  });
  const [replaceAccount, isReplacing] = useAsyncAction(async () => {
    await dispatch(startSession(await rejectSignUp().unwrap()));
  });

  return (
    <AuthLayout
      title="Did you sign up?"
      subtitle={`On ${formatDate(user.createdAt)}, someone created this account in the app. Anyone can type your name and address, so say yes only if you did it.`}>
      {Boolean(user.name) && (
        <PersonRow person={user} style={[styles.person, {backgroundColor: colors.background}]} />
      )}
      <Button
        label="Yes, I signed up"
        isBusy={isKeeping}
        disabled={isReplacing}
        onPress={keepAccount}
      />
      <Button
        label="No, it wasn’t me"
        variant="secondary"
        isBusy={isReplacing}
        disabled={isKeeping}
        onPress={() => setIsSheetVisible(true)}
      />
      <DeferredConfirmSheet
        isVisible={isSheetVisible}
        title="Start over?"
        message="That account’s profile, contacts and conversations are removed for good. Tickets and a membership stay with your address."
        confirmLabel="Remove it and start over"
        isDestructive
        onConfirm={replaceAccount}
        onClose={() => setIsSheetVisible(false)}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  person: {borderRadius: radii.button},
});
