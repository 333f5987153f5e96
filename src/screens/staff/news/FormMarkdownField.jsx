import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import ListBulletIcon from 'react-native-heroicons/outline/ListBulletIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import IconButton from '../../../components/buttons/IconButton';
import Touchable from '../../../components/buttons/Touchable';
import FormTextField from '../../../components/form/FormTextField';
import {useFormField} from '../../../components/form/useFormField';
import Field from '../../../components/inputs/Field';
import ImageSourceSheet from '../../../components/sheets/ImageSourceSheet';
import Text from '../../../components/text/Text';
import {fonts, radii, sizes} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {useImageUpload} from '../common/useImageUpload';
import {insertImage, insertLink, toggleEmphasis, toggleLineMarker} from './markdownEdits';

const TEXT_TOOLS = [
  {label: 'Bold', glyph: 'B', fontFamily: fonts.extraBold, edit: toggleEmphasis, marker: '**'},
  {label: 'Italic', glyph: 'I', fontFamily: fonts.italic, edit: toggleEmphasis, marker: '_'},
  {label: 'Heading', glyph: 'H', fontFamily: fonts.medium, edit: toggleLineMarker, marker: '## '},
];
const ICON_TOOL_PROPS = {variant: 'plain', color: 'text'};

/** A multiline text field with a toolbar that inserts Markdown at the selection. */
export default function FormMarkdownField({name, label, onUploadingChange, ...fieldProps}) {
  const {colors} = useTheme();
  const {value, onChange} = useFormField(name);
  const inputRef = useRef(null);
  // Refs, because the author can keep typing while an image uploads.
  const textRef = useRef(value);
  const selectionRef = useRef({start: value.length, end: value.length});
  // The selection is controlled only right after an edit, or Android's cursor jumps during typing.
  const [forcedSelection, setForcedSelection] = useState(undefined);
  const [isPickingImage, setIsPickingImage] = useState(false);
  const [uploadImage, isUploading] = useImageUpload(image => applyEdit(insertImage, image.url));

  async function addImage(file) {
    onUploadingChange(true);
    await uploadImage(file);
    onUploadingChange(false);
  }

  function changeText(text) {
    textRef.current = text;
    setForcedSelection(undefined);
    onChange(text);
  }

  function changeSelection({nativeEvent}) {
    selectionRef.current = nativeEvent.selection;
    setForcedSelection(undefined);
  }

  function applyEdit(edit, argument) {
    const {text, selection} = edit(textRef.current, selectionRef.current, argument);
    inputRef.current?.focus();
    changeText(text);
    selectionRef.current = selection;
    setForcedSelection(selection);
  }

  return (
    <Field label={label}>
      <View
        role="toolbar"
        aria-label="Formatting"
        style={[styles.toolbar, {backgroundColor: colors.surfaceMuted}]}>
        {TEXT_TOOLS.map(tool => (
          <Touchable
            key={tool.label}
            aria-label={tool.label}
            onPress={() => applyEdit(tool.edit, tool.marker)}
            style={styles.tool}>
            <Text variant="heading" allowFontScaling={false} style={{fontFamily: tool.fontFamily}}>
              {tool.glyph}
            </Text>
          </Touchable>
        ))}
        <IconButton
          icon={ListBulletIcon}
          label="Bulleted list"
          onPress={() => applyEdit(toggleLineMarker, '- ')}
          {...ICON_TOOL_PROPS}
        />
        <IconButton
          icon={LinkIcon}
          label="Link"
          onPress={() => applyEdit(insertLink)}
          {...ICON_TOOL_PROPS}
        />
        <IconButton
          icon={PhotoIcon}
          label="Image"
          isBusy={isUploading}
          onPress={() => setIsPickingImage(true)}
          {...ICON_TOOL_PROPS}
        />
      </View>
      <FormTextField
        ref={inputRef}
        name={name}
        aria-label={label}
        multiline
        selection={forcedSelection}
        onChangeText={changeText}
        onSelectionChange={changeSelection}
        inputStyle={styles.input}
        {...fieldProps}
      />
      <ImageSourceSheet
        isVisible={isPickingImage}
        title="Add an image"
        onPick={addImage}
        onClose={() => setIsPickingImage(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', justifyContent: 'space-around', borderRadius: radii.field},
  tool: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {minHeight: 220},
});
