import {StyleSheet, View} from 'react-native';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';

import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme';
import TextButton from '../TextButton';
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
  const {linking} = useServices();
  const [openDocument] = useAsyncAction(() => linking.openUrl(url));

  return url ? (
    <TextButton
      role="link"
      size="compact"
      icon={ArrowTopRightOnSquareIcon}
      label={label}
      onPress={openDocument}
    />
  ) : null;
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl},
});
