import {useState} from 'react';

import BottomSheet from '../sheets/BottomSheet';
import OptionList from './OptionList';
import PickerField from './PickerField';

/** `options` are `{value, label, description}`. Other props go to PickerField. */
export default function SelectField({label, options, value, onChange, ...fieldProps}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function handleSelect(selectedValue) {
    setIsSheetVisible(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
        {...fieldProps}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        isScrollable={false}
        onClose={() => setIsSheetVisible(false)}>
        <OptionList options={options} value={value} onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}
