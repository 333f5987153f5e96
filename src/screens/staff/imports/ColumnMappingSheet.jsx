import {useState} from 'react';

import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import SelectField from '../../../components/SelectField';
import Text from '../../../components/Text';

const OMITTED_OPTION = {value: '', label: 'Don’t import'};

/** `onApply` receives column names by field name, with '' for a field that is left out. */
export default function ColumnMappingSheet({isVisible, layout, onApply, onClose}) {
  const [edits, setEdits] = useState({});
  const {fields = [], columns = []} = layout ?? {};
  const columnMapping = Object.fromEntries(
    fields.map(field => [field.name, edits[field.name] ?? field.columnName ?? '']),
  );
  const isComplete = fields.every(field => !field.isRequired || columnMapping[field.name]);
  const columnOptions = columns.map(({name, sampleValue}) => ({
    value: name,
    label: name,
    description: sampleValue,
  }));

  function renderField({name, label, isRequired}) {
    const sampleValue = columns.find(column => column.name === columnMapping[name])?.sampleValue;
    return (
      <SelectField
        key={name}
        label={label}
        placeholder="Choose a column"
        hint={sampleValue ? `For example, ${sampleValue}` : undefined}
        error={isRequired && !columnMapping[name] ? 'This column is required.' : undefined}
        options={isRequired ? columnOptions : [OMITTED_OPTION, ...columnOptions]}
        value={columnMapping[name]}
        onChange={columnName => setEdits({...edits, [name]: columnName})}
      />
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
