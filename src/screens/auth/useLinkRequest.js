import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';

import {useRequestLinkMutation} from '../../services/api';
import {emailSchema} from '../../utils/accountSchemas';
import {createSubmitHandler} from '../../utils/forms';

/** Returns `[sendLink, isSending]`, which mails the form's `email` and ignores its other fields. */
export function useLinkRequest({resetsPassword = false} = {}) {
  const navigation = useNavigation();
  const formik = useFormikContext();
  const [requestLink, {isLoading}] = useRequestLinkMutation();

  const submitEmail = createSubmitHandler(async values => {
    const linkRequest = {email: values.email.trim(), resetsPassword};
    await requestLink({linkRequest}).unwrap();
    navigation.navigate('CodeEntry', linkRequest);
  });

  async function sendLink() {
    await formik.setTouched({email: true});
    if (emailSchema.isValidSync(formik.values.email)) {
      await submitEmail(formik.values, formik);
    }
  }

  return [sendLink, isLoading];
}
