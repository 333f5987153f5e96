import {StyleSheet, View} from 'react-native';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';

import {useOpenUrl} from '../../hooks/useOpenUrl';
import {spacing} from '../../theme';
import TextButton from '../buttons/TextButton';
import FormCheckbox from './FormCheckbox';

/** The form's `acceptsTerms`, with links to the documents that `organization` has published. */
export default function FormTermsCheckbox({organization}) {
  return (
    <View>
      <FormCheckbox
        name="acceptsTerms"
        title="I agree to the terms of use"
        subtitle="Abuse and offensive content aren’t tolerated, and lead to suspension."
      />
      <View style={styles.links}>
        <DocumentLink label="Terms of use" url={organization?.termsUrl} />
        <DocumentLink label="Privacy policy" url={organization?.privacyUrl} />
      </View>
    </View>
  );
}

function DocumentLink({label, url}) {
  const openUrl = useOpenUrl();

  return url ? (
    <TextButton
      role="link"
      size="compact"
      icon={ArrowTopRightOnSquareIcon}
      label={label}
      onPress={() => openUrl(url)}
    />
  ) : null;
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl},
});
