import {StyleSheet, View} from 'react-native';
import {object, string} from 'yup';

import {sizes, spacing} from '../../theme';
import {createTextSchema} from '../../utils/forms';
import {REPORT_REASON_LABELS} from '../../utils/reports';
import FormCheckbox from '../form/FormCheckbox';
import FormSheet from '../form/FormSheet';
import FormTextField from '../form/FormTextField';
import {useFormField} from '../form/useFormField';
import Field from '../inputs/Field';
import SelectionMark from '../inputs/SelectionMark';
import ListRow from '../lists/ListRow';

const MAX_DETAILS_LENGTH = 1000;
const INITIAL_VALUES = {reason: '', details: '', blocksPerson: false};

const reportSchema = object({
  reason: string().required('Choose a reason.'),
  details: createTextSchema(MAX_DETAILS_LENGTH),
});

/** With `onBlock`, the sheet also offers to block `person`. */
export default function ReportSheet({person, isAboutMessage, onReport, onBlock, ...sheetProps}) {
  const visibleContent = isAboutMessage
    ? 'this message, but not the rest of the conversation'
    : 'their profile, but none of your messages';

  async function submitReport(values) {
    await onReport(values);
    return values;
  }

  function finishReport({blocksPerson}) {
    if (blocksPerson) {
      onBlock?.();
    }
  }

  return (
    <FormSheet
      title={isAboutMessage ? 'Report this message' : `Report ${person.name}`}
      message={`Staff see ${visibleContent}. We don’t tell this person who reported them.`}
      confirmLabel="Send report"
      initialValues={INITIAL_VALUES}
      validationSchema={reportSchema}
      onSubmit={submitReport}
      onSuccess={finishReport}
      {...sheetProps}>
      <ReasonField />
      <FormTextField
        name="details"
        label="Details (optional)"
        multiline
        inputStyle={styles.details}
      />
      {onBlock && <FormCheckbox name="blocksPerson" title="Also block this person" />}
    </FormSheet>
  );
}

function ReasonField() {
  const {value, error, onChange} = useFormField('reason');

  return (
    <Field error={error}>
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {Object.entries(REPORT_REASON_LABELS).map(([reason, label]) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === value}
            leading={<SelectionMark isSelected={reason === value} />}
            title={label}
            chevron={false}
            onPress={() => onChange(reason)}
            style={styles.reason}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  reasons: {marginHorizontal: -spacing.xl},
  reason: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  details: {minHeight: 68},
});
