import {useFormikContext} from 'formik';
import {StyleSheet, View} from 'react-native';

import FormSelect from '../../../components/form/FormSelect';
import FormTextField from '../../../components/form/FormTextField';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Card from '../../../components/layout/Card';
import ScrollContent from '../../../components/layout/ScrollContent';
import PostArticle from '../../../components/news/PostArticle';
import {spacing} from '../../../theme';
import FormMarkdownField from './FormMarkdownField';

const MODE_OPTIONS = [
  {value: 'write', label: 'Write'},
  {value: 'preview', label: 'Preview'},
];
const KIND_OPTIONS = [
  {value: 'announcement', label: 'Announcement', description: 'Shows on Home and in News'},
  {value: 'newsletter', label: 'Newsletter', description: 'Shows in News'},
];
const AUDIENCE_OPTIONS = [
  {value: 'everyone', label: 'Everyone', description: 'Also readable through a shared link'},
  {value: 'members', label: 'Members only', description: 'Current members and staff'},
];

export default function PostFields({mode, publishedAt, onModeChange, onUploadingChange}) {
  const {values} = useFormikContext();

  return (
    <ScrollContent>
      <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={onModeChange} />
      {mode === 'preview' && (
        <PostArticle post={{...values, title: values.title || 'Untitled', publishedAt}} />
      )}
      {/* The fields stay mounted, because an image upload can outlast the preview. */}
      <View style={mode === 'write' ? styles.fields : styles.hidden}>
        <Card style={styles.card}>
          <FormTextField name="title" label="Title" />
          <FormMarkdownField
            name="body"
            label="Text"
            placeholder="What would you like to share?"
            onUploadingChange={onUploadingChange}
          />
        </Card>
        <Card style={styles.card}>
          <FormSelect name="kind" label="Kind" options={KIND_OPTIONS} />
          <FormSelect name="audience" label="Audience" options={AUDIENCE_OPTIONS} />
        </Card>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  hidden: {display: 'none'},
  // The toolbar's six touch targets need this width on a 320-point screen.
  card: {paddingHorizontal: spacing.md},
});
