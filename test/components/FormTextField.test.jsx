import {fireEvent, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {Formik} from 'formik';
import {TextInput} from 'react-native';

import FormSwitch from '../../src/components/form/FormSwitch';
import FormTextField from '../../src/components/form/FormTextField';
import {getFocusedLabels} from '../support/formActions';
import {renderComponent} from './renderComponent';

async function renderForm(formikProps) {
  await renderComponent(
    <Formik initialValues={{email: '', password: ''}} {...formikProps}>
      <>
        <FormTextField name="email" label="Email" nextName="password" />
        <FormTextField name="password" label="Password" submitsForm />
      </>
    </Formik>,
  );
}

async function renderInvalidFormWithOptionalEmail({hasEmail}) {
  await renderComponent(
    <Formik
      initialValues={{hasEmail, email: '', password: ''}}
      validate={() => ({email: 'Enter your email.', password: 'Enter a password.'})}>
      {({values}) => (
        <>
          <FormSwitch name="hasEmail" title="Use email" />
          {values.hasEmail && <FormTextField name="email" label="Email" />}
          <FormTextField name="password" label="Password" submitsForm />
        </>
      )}
    </Formik>,
  );
}

beforeEach(() => TextInput.prototype.focus.mockClear());

test('hides the error of an untouched field', async () => {
  await renderForm({initialErrors: {email: 'Enter your email.'}});

  expect(screen.queryByText('Enter your email.')).toBeNull();
});

test('shows the error after the field loses focus', async () => {
  await renderForm({validate: () => ({email: 'Enter your email.'})});

  fireEvent(screen.getByLabelText('Email'), 'blur');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your email.');
});

test('the return key focuses the field nextName', async () => {
  await renderForm();

  fireEvent(screen.getByLabelText('Email'), 'submitEditing');

  expect(getFocusedLabels()).toEqual(['Password']);
});

test('the return key submits the form from a field with submitsForm', async () => {
  const onSubmit = jest.fn();
  await renderForm({onSubmit});

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
});

test('a failed submission focuses the first invalid field', async () => {
  await renderForm({validate: () => ({password: 'Enter a password.', email: 'Enter your email.'})});

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await waitFor(() => expect(getFocusedLabels()).toEqual(['Email']));
});

test('a failed submission skips an invalid field that was unmounted', async () => {
  await renderInvalidFormWithOptionalEmail({hasEmail: true});
  await fireEventAsync.press(screen.getByText('Use email'));

  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

  expect(getFocusedLabels()).toEqual(['Password']);
});

test('a failed submission focuses the topmost invalid field, even if it mounted last', async () => {
  await renderInvalidFormWithOptionalEmail({hasEmail: false});
  await fireEventAsync.press(screen.getByText('Use email'));

  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

  expect(getFocusedLabels()).toEqual(['Email']);
});

test('an invalid field that mounts after a failed submission takes no focus', async () => {
  await renderInvalidFormWithOptionalEmail({hasEmail: true});
  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
  await fireEventAsync.press(screen.getByText('Use email'));
  TextInput.prototype.focus.mockClear();

  await fireEventAsync.press(screen.getByText('Use email'));

  expect(getFocusedLabels()).toEqual([]);
});

test("keeps the server's error when another field loses focus", async () => {
  const onSubmit = async (values, formik) => formik.setFieldError('email', 'Already in use.');
  await renderForm({onSubmit});
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await screen.findByText('Already in use.');

  await fireEventAsync(screen.getByLabelText('Password'), 'blur');

  expect(screen.getByText('Already in use.')).toBeVisible();
});
