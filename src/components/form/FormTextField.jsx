import {getIn, useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';

import TextField from '../inputs/TextField';
import {useFormField} from './useFormField';

// Maps each form to its inputs by field name. Formik's context object changes on every render, so
// the key is its `registerField` function, which is stable for the life of the form.
const inputsByForm = new WeakMap();

function getFormInputs({registerField}) {
  if (!inputsByForm.has(registerField)) {
    inputsByForm.set(registerField, new Map());
  }
  return inputsByForm.get(registerField);
}

/**
 * The return key focuses the field `nextName`, or submits the form if `submitsForm` is set.
 * `formatText` transforms typed text before it is stored, as for a card number.
 */
export default function FormTextField({
  ref,
  name,
  nextName,
  submitsForm = false,
  formatText = text => text,
  ...fieldProps
}) {
  const formik = useFormikContext();
  const {value, error, onChange, onBlur} = useFormField(name);
  const inputs = getFormInputs(formik);
  const handledSubmitCountRef = useRef(formik.submitCount);
  useImperativeHandle(ref, () => inputs.get(name));

  // Each render of the form detaches and attaches every ref, which keeps `inputs` in tree order.
  function registerInput(input) {
    if (input) {
      inputs.set(name, input);
    } else {
      inputs.delete(name);
    }
  }

  const focusIfFirstInvalid = useEffectEvent(() => {
    const firstInvalidName = [...inputs.keys()].find(key => getIn(formik.errors, key));
    if (name === firstInvalidName) {
      inputs.get(name).focus();
    }
  });

  // Focus scrolls a field into view, so the error of a failed submission is never off the screen.
  // A field that mounts after the submission, as in a reopened sheet, must not open the keyboard.
  useEffect(() => {
    if (formik.submitCount !== handledSubmitCountRef.current && !formik.isSubmitting) {
      handledSubmitCountRef.current = formik.submitCount;
      focusIfFirstInvalid();
    }
  }, [formik.isSubmitting, formik.submitCount]);

  function getReturnKeyProps() {
    if (fieldProps.multiline) {
      return {};
    }
    if (nextName) {
      return {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => inputs.get(nextName)?.focus(),
      };
    }
    if (submitsForm) {
      return {
        returnKeyType: 'go',
        onSubmitEditing: formik.isSubmitting ? undefined : () => formik.handleSubmit(),
      };
    }
    return {returnKeyType: 'done'};
  }

  return (
    <TextField
      ref={registerInput}
      value={String(value ?? '')}
      error={error}
      onChangeText={text => onChange(formatText(text))}
      onBlur={onBlur}
      {...getReturnKeyProps()}
      {...fieldProps}
    />
  );
}
