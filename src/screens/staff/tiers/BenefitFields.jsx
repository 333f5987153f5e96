import {FieldArray, useFormikContext} from 'formik';
import {StyleSheet, View} from 'react-native';
import ArrowUpIcon from 'react-native-heroicons/outline/ArrowUpIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import FormSelect from '../../../components/form/FormSelect';
import FormTextField from '../../../components/form/FormTextField';
import IconCircle from '../../../components/graphics/IconCircle';
import Card from '../../../components/layout/Card';
import Section from '../../../components/layout/Section';
import {BENEFIT_ICONS} from '../../../components/membership/benefitIcons';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {createEmptyBenefit, MAX_BENEFIT_COUNT} from './tierForm';

const ICON_OPTIONS = Object.entries(BENEFIT_ICONS).map(([value, {label}]) => ({value, label}));

export default function BenefitFields() {
  const {benefits} = useFormikContext().values;

  return (
    <FieldArray name="benefits">
      {({push, remove, swap}) => (
        <Section title="Benefits" count={benefits.length}>
          {benefits.map((benefit, index) => (
            <BenefitCard
              key={benefit.id}
              benefit={benefit}
              index={index}
              onMoveUp={() => swap(index, index - 1)}
              onRemove={() => remove(index)}
            />
          ))}
          <Button
            label="Add a benefit"
            icon={PlusIcon}
            variant="surface"
            disabled={benefits.length >= MAX_BENEFIT_COUNT}
            onPress={() => push(createEmptyBenefit())}
          />
        </Section>
      )}
    </FieldArray>
  );
}

function BenefitCard({benefit, index, onMoveUp, onRemove}) {
  const fieldPath = `benefits.${index}`;
  const position = index + 1;

  return (
    <Card>
      <View style={styles.header}>
        <IconCircle icon={BENEFIT_ICONS[benefit.icon].icon} />
        <Text variant="label" style={styles.title}>
          Benefit {position}
        </Text>
        {index > 0 && (
          <IconButton
            icon={ArrowUpIcon}
            label={`Move benefit ${position} up`}
            variant="plain"
            onPress={onMoveUp}
          />
        )}
        <IconButton
          icon={TrashIcon}
          label={`Remove benefit ${position}`}
          variant="plain"
          color="danger"
          onPress={onRemove}
        />
      </View>
      <FormTextField
        name={`${fieldPath}.title`}
        label="Title"
        nextName={`${fieldPath}.description`}
      />
      <FormTextField name={`${fieldPath}.description`} label="Description (optional)" multiline />
      <FormSelect name={`${fieldPath}.icon`} label="Icon" options={ICON_OPTIONS} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, marginLeft: spacing.md},
});
