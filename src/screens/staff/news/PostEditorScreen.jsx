import {useNavigation} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {object} from 'yup';

import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import {showToast} from '../../../components/feedback/toast';
import DiscardEditsGuard from '../../../components/form/DiscardEditsGuard';
import FormError from '../../../components/form/FormError';
import Screen from '../../../components/layout/Screen';
import DeferredConfirmSheet from '../../../components/sheets/DeferredConfirmSheet';
import {
  useCreatePostMutation,
  useDeletePostMutation,
  useGetStaffPostQuery,
  useUpdatePostMutation,
} from '../../../services/api';
import {createSubmitHandler, createTextSchema} from '../../../utils/forms';
import {createFormValues} from '../common/createFormValues';
import DeleteButton from '../common/DeleteButton';
import FormBoundary, {FORM_QUERY_OPTIONS} from '../common/FormBoundary';
import PostFields from './PostFields';
import PublishPostSheet from './PublishPostSheet';

const EMPTY_POST = {kind: 'announcement', audience: 'everyone', title: '', body: ''};
const SUCCESS_MESSAGES = {
  draft: 'Saved to drafts',
  scheduled: 'Post scheduled',
  published: 'Post published',
};
const BUTTON_LABELS = {
  draft: {secondary: 'Save draft', primary: 'Publish'},
  scheduled: {secondary: 'Unschedule', primary: 'Update'},
  published: {secondary: 'Unpublish', primary: 'Update'},
};

const postSchema = object({
  title: createTextSchema(200).required('Enter a title.'),
  body: createTextSchema(50000).required('Write the text.'),
});

export default function PostEditorScreen({route}) {
  const {postId, kind} = route.params ?? {};
  const postQuery = useGetStaffPostQuery({postId}, {...FORM_QUERY_OPTIONS, skip: !postId});

  if (!postId) {
    return <PostEditor title="New post" initialKind={kind} />;
  }
  return (
    <FormBoundary title="Edit post" query={postQuery}>
      {post => <PostEditor title="Edit post" post={post} />}
    </FormBoundary>
  );
}

function PostEditor({title, post, initialKind}) {
  const navigation = useNavigation();
  const [createPost] = useCreatePostMutation();
  const [updatePost] = useUpdatePostMutation();
  const [deletePost] = useDeletePostMutation();
  const [clientId] = useState(nanoid);
  const [mode, setMode] = useState('write');
  const [isPublishing, setIsPublishing] = useState(false);
  const [isUnpublishing, setIsUnpublishing] = useState(false);
  const [isUploadingImage, setIsUploadingImage] = useState(false);
  const isPublished = post?.status === 'published';
  const buttonLabels = BUTTON_LABELS[post?.status ?? 'draft'];

  async function savePost(postInput) {
    const request = post
      ? updatePost({postId: post.id, postInput})
      : createPost({newPost: {...postInput, clientId}});
    await request.unwrap();
    const isUpdate = isPublished && postInput.status === 'published';
    showToast({message: isUpdate ? 'Post updated' : SUCCESS_MESSAGES[postInput.status]});
  }

  async function saveDraft(values) {
    await savePost({...values, status: 'draft'});
    navigation.goBack();
  }

  const formik = useFormik({
    initialValues: createFormValues(EMPTY_POST, post ?? {kind: initialKind}),
    validationSchema: postSchema,
    onSubmit: createSubmitHandler(saveDraft),
  });

  function runIfValid(action) {
    if (postSchema.isValidSync(formik.values)) {
      action();
    } else {
      setMode('write');
      // The submission fails validation, which shows the first error and scrolls to it.
      formik.submitForm();
    }
  }

  async function publishPost(publication) {
    await savePost({...formik.values, ...publication});
    formik.resetForm({values: formik.values});
  }

  return (
    <FormikProvider value={formik}>
      <Screen
        title={title}
        headerRight={
          post && (
            <DeleteButton
              noun="post"
              name="this post"
              message="It’s removed from News for good."
              onDelete={() => deletePost({postId: post.id}).unwrap()}
            />
          )
        }
        footer={
          <>
            <FormError />
            <ButtonRow>
              <Button
                label={buttonLabels.secondary}
                variant="secondary"
                isBusy={formik.isSubmitting}
                disabled={isUploadingImage}
                onPress={() =>
                  runIfValid(isPublished ? () => setIsUnpublishing(true) : formik.submitForm)
                }
              />
              <Button
                label={buttonLabels.primary}
                disabled={formik.isSubmitting || isUploadingImage}
                onPress={() => runIfValid(() => setIsPublishing(true))}
              />
            </ButtonRow>
          </>
        }>
        <PostFields
          mode={mode}
          onModeChange={setMode}
          publishedAt={post?.publishedAt}
          onUploadingChange={setIsUploadingImage}
        />
        <DiscardEditsGuard />
        <PublishPostSheet
          isVisible={isPublishing}
          post={post}
          audience={formik.values.audience}
          onSubmit={publishPost}
          onSuccess={() => navigation.goBack()}
          onClose={() => setIsPublishing(false)}
        />
        <DeferredConfirmSheet
          isVisible={isUnpublishing}
          title="Unpublish this post?"
          message="It goes back to your drafts, and shared links stop working. Publishing it again gives it a new date."
          confirmLabel="Unpublish post"
          isDestructive
          onConfirm={formik.submitForm}
          onClose={() => setIsUnpublishing(false)}
        />
      </Screen>
    </FormikProvider>
  );
}
