import {Formik} from 'formik';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import Button from '../../../components/buttons/Button';
import Banner from '../../../components/feedback/Banner';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import {showToast} from '../../../components/feedback/toast';
import FormCheckbox from '../../../components/form/FormCheckbox';
import FormError from '../../../components/form/FormError';
import Card from '../../../components/layout/Card';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import RowGroup from '../../../components/lists/RowGroup';
import ListSkeleton from '../../../components/skeletons/ListSkeleton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useConfirmIdentityMutation, useGetDeletionPreviewQuery} from '../../../services/api';
import {deleteAccount} from '../../../store/sessionThunks';
import {createSubmitHandler} from '../../../utils/forms';
import DownloadDataRow from '../DownloadDataRow';
import IdentityFields from '../IdentityFields';
import {buildIdentityProof, getProofSchema, getProofValues} from '../identityProof';
import ConfirmDeletionSheet from './ConfirmDeletionSheet';
import DeletionConsequences from './DeletionConsequences';

export default function DeleteAccountScreen() {
  const previewQuery = useGetDeletionPreviewQuery();

  return (
    <Screen title="Delete account" offlineMessage="Connect to delete your account">
      <QueryBoundary query={previewQuery} skeleton={<ListSkeleton />}>
        {preview => (
          <ScrollContent>
            {Boolean(preview.refusalMessage) && (
              <Banner
                tone="warning"
                title="You can’t delete it yet."
                message={preview.refusalMessage}
              />
            )}
            <RowGroup>
              <DownloadDataRow />
            </RowGroup>
            <DeletionConsequences preview={preview} />
            {!preview.refusalMessage && <DeletionForm />}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function DeletionForm() {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A code works once, so cancelling the sheet must not require the proof again.
  const [confirmIdentity, {isSuccess: hasConfirmedIdentity}] = useConfirmIdentityMutation();

  const submitProof = createSubmitHandler(async values => {
    if (!hasConfirmedIdentity) {
      await confirmIdentity({identityProof: buildIdentityProof(values)}).unwrap();
    }
    setIsSheetVisible(true);
  });

  const [runDeletion, isDeleting] = useAsyncAction(async ({erasesMessages}) => {
    await dispatch(deleteAccount({erasesMessages}));
    showToast({message: 'Your account was deleted'});
  });

  return (
    <Formik
      initialValues={{erasesMessages: false, ...getProofValues(user)}}
      validationSchema={getProofSchema(user)}
      onSubmit={submitProof}>
      {({values, isSubmitting, submitForm}) => (
        <>
          <Card>
            <FormCheckbox name="erasesMessages" title="Also delete my messages and photos" />
          </Card>
          {!hasConfirmedIdentity && <IdentityFields />}
          <FormError />
          <Button
            label="Delete my account"
            variant="destructive"
            isBusy={isSubmitting || isDeleting}
            disabled={!isOnline}
            onPress={submitForm}
          />
          <ConfirmDeletionSheet
            isVisible={isSheetVisible}
            erasesMessages={values.erasesMessages}
            onConfirm={() => runDeletion(values)}
            onClose={() => setIsSheetVisible(false)}
          />
        </>
      )}
    </Formik>
  );
}
