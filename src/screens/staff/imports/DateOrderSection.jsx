import Banner from '../../../components/feedback/Banner';
import RadioCard from '../../../components/inputs/RadioCard';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import Section from '../../../components/layout/Section';

const DATE_ORDERS = [
  {value: 'day_first', label: 'Day first', example: 'December 31 is written 31/12'},
  {value: 'month_first', label: 'Month first', example: 'December 31 is written 12/31'},
];

/** Asks `question` or, once it is answered, lets staff change the answer `value`. */
export default function DateOrderSection({question, value, onChange}) {
  if (value) {
    return (
      <Section title="Dates">
        <SegmentedControl options={DATE_ORDERS} value={value} onChange={onChange} />
      </Section>
    );
  }
  return (
    <Section title="How are dates written?">
      <Banner tone="warning" message={question} />
      {DATE_ORDERS.map(option => (
        <RadioCard
          key={option.value}
          title={option.label}
          subtitle={option.example}
          isSelected={false}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Section>
  );
}
