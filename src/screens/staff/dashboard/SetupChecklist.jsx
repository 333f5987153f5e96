import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import ProgressBar from '../../../components/feedback/ProgressBar';
import Field from '../../../components/inputs/Field';
import SelectionMark from '../../../components/inputs/SelectionMark';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDismissSetupChecklistMutation} from '../../../services/api';
import {spacing} from '../../../theme';

const SETUP_STEPS = [
  {name: 'profile', title: 'Set your name and time zone'},
  {name: 'support', title: 'Add support and legal details'},
  {name: 'payments', title: 'Write payment instructions'},
  {name: 'interests', title: 'List your members’ interests'},
  {name: 'tiers', title: 'Offer a membership tier', routeName: 'StaffTiers'},
  {name: 'members', title: 'Import or add members', routeName: 'StaffMembers'},
  {name: 'events', title: 'Publish your first event', routeName: 'StaffEvents'},
];

/** @param {{remainingSteps: import('../../../services/api/generated/schema').SetupStep[]}} props */
export default function SetupChecklist({remainingSteps}) {
  const navigation = useNavigation();
  const [dismissSetupChecklist] = useDismissSetupChecklistMutation();
  const [hideChecklist, isHiding] = useAsyncAction(() => dismissSetupChecklist().unwrap());
  const doneCount = SETUP_STEPS.length - remainingSteps.length;

  function renderStep({name, title, routeName = 'OrganizationForm'}) {
    const isDone = !remainingSteps.includes(name);
    return (
      <ListRow
        key={name}
        leading={<SelectionMark isSelected={isDone} />}
        title={title}
        aria-label={isDone ? `${title}, done` : title}
        onPress={() => navigation.navigate(routeName, {section: name})}
      />
    );
  }

  return (
    <Section
      title="Set up your organization"
      action={{label: 'Hide', isBusy: isHiding, onPress: hideChecklist}}>
      <RowGroup>
        <Field label={`${doneCount} of ${SETUP_STEPS.length} done`} style={styles.progress}>
          <ProgressBar progress={doneCount / SETUP_STEPS.length} label="Setup progress" />
        </Field>
        {SETUP_STEPS.map(renderStep)}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: {padding: spacing.lg},
});
