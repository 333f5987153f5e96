import {useState} from 'react';

import TagPicker from '../inputs/TagPicker';
import {useFormField} from './useFormField';

/** The field's value includes a tag that is only typed, because pressing Save blurs no input. */
export default function FormTagPicker({name, ...pickerProps}) {
  const {value, error, onChange} = useFormField(name);
  const [draftTag, setDraftTag] = useState(null);
  const addedTags = (value ?? []).filter(tag => tag !== draftTag);

  function changeValue(tags, typedTag) {
    const isDraft = typedTag !== null && !tags.includes(typedTag);
    setDraftTag(isDraft ? typedTag : null);
    onChange(isDraft ? [...tags, typedTag] : tags);
  }

  return (
    <TagPicker
      value={addedTags}
      error={error}
      onChange={tags => changeValue(tags, draftTag)}
      onDraftTagChange={tag => changeValue(addedTags, tag)}
      {...pickerProps}
    />
  );
}
