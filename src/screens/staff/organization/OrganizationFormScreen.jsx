import {showToast} from '../../../components/feedback/toast';
import FormScreen from '../../../components/form/FormScreen';
import Card from '../../../components/layout/Card';
import {
  useGetOrganizationSettingsQuery,
  useUpdateOrganizationMutation,
} from '../../../services/api';
import FormBoundary, {FORM_QUERY_OPTIONS} from '../common/FormBoundary';
import {ORGANIZATION_SECTIONS} from './organizationSections';

function selectSectionValues(settings, validationSchema) {
  return Object.fromEntries(
    Object.keys(validationSchema.fields).map(name => [name, settings[name]]),
  );
}

export default function OrganizationFormScreen({navigation, route}) {
  const {title, Fields, validationSchema} = ORGANIZATION_SECTIONS[route.params.section];
  const settingsQuery = useGetOrganizationSettingsQuery(undefined, FORM_QUERY_OPTIONS);
  const [updateOrganization] = useUpdateOrganizationMutation();

  async function saveSettings(organizationPatch) {
    await updateOrganization({organizationPatch}).unwrap();
    showToast({message: 'Settings saved'});
    navigation.goBack();
  }

  return (
    <FormBoundary title={title} query={settingsQuery}>
      {settings => (
        <FormScreen
          title={title}
          submitLabel="Save"
          initialValues={selectSectionValues(settings, validationSchema)}
          validationSchema={validationSchema}
          onSubmit={saveSettings}>
          <Card>
            <Fields />
          </Card>
        </FormScreen>
      )}
    </FormBoundary>
  );
}
