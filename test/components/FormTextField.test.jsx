import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Formik} from 'formik';
import {TextInput} from 'react-native';

import FormTextField from '../../src/components/form/FormTextField';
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
  const focus = jest.spyOn(TextInput.prototype, 'focus');
  await renderForm();

  fireEvent(screen.getByLabelText('Email'), 'submitEditing');

  expect(focus.mock.contexts.map(input => input.props['aria-label'])).toEqual(['Password']);
});

test('the return key submits the form from a field with submitsForm', async () => {
  const onSubmit = jest.fn();
  await renderForm({onSubmit});

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
});
