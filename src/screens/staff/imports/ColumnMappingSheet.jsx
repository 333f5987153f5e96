import {useState} from 'react';

import Button from '../../../components/buttons/Button';
import OptionList from '../../../components/inputs/OptionList';
import PickerField from '../../../components/inputs/PickerField';
import BottomSheet from '../../../components/sheets/BottomSheet';
import Text from '../../../components/text/Text';

const OMITTED_OPTION = {value: '', label: 'Don’t import'};

function createOptions(field, columns) {
  const options = columns.map(({name, sampleValue}) => ({
    value: name,
    label: name,
    description: sampleValue,
  }));
  return field.isRequired ? options : [OMITTED_OPTION, ...options];
}

/** `onApply` receives column names by field name, with '' for a field that is left out. */
export default function ColumnMappingSheet({isVisible, layout, onApply, onClose}) {
  const [edits, setEdits] = useState({});
  const [editedField, setEditedField] = useState(null);
  const {fields = [], columns = []} = layout ?? {};
  const columnMapping = Object.fromEntries(
    fields.map(field => [field.name, edits[field.name] ?? field.columnName ?? '']),
  );
  const isComplete = fields.every(field => !field.isRequired || columnMapping[field.name]);

  function selectColumn(columnName) {
    setEdits({...edits, [editedField.name]: columnName});
    setEditedField(null);
  }

  function renderField(field) {
    const option = createOptions(field, columns).find(
      ({value}) => value === columnMapping[field.name],
    );
    return (
      <PickerField
        key={field.name}
        label={field.label}
        placeholder="Choose a column"
        valueText={option?.label}
        hint={option?.description ? `For example, ${option.description}` : undefined}
        error={option ? undefined : 'This column is required.'}
        onPress={() => setEditedField(field)}
      />
    );
  }

  if (editedField) {
    return (
      <BottomSheet
        isVisible={isVisible}
        title={`Column for “${editedField.label}”`}
        isScrollable={false}
        onClose={() => setEditedField(null)}>
        <OptionList
          options={createOptions(editedField, columns)}
          value={columnMapping[editedField.name]}
          onSelect={selectColumn}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Match columns"
      footer={
        <Button label="Apply" disabled={!isComplete} onPress={() => onApply(columnMapping)} />
      }
      onClose={onClose}
      onDismiss={() => setEdits({})}>
      <Text color="textSecondary">Choose the column of your file that holds each detail.</Text>
      {fields.map(renderField)}
    </BottomSheet>
  );
}
