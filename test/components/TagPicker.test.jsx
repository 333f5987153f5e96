import {fireEvent, screen} from '@testing-library/react-native';

import TagPicker from '../../src/components/inputs/TagPicker';
import {renderComponent} from './renderComponent';

async function renderPicker(pickerProps) {
  const onChange = jest.fn();
  await renderComponent(
    <TagPicker
      value={['risk']}
      suggestions={['finance', 'risk']}
      canAddTags
      onChange={onChange}
      {...pickerProps}
    />,
  );
  return {onChange};
}

function submitTag(text) {
  fireEvent.changeText(screen.getByLabelText('Add a tag'), text);
  fireEvent(screen.getByLabelText('Add a tag'), 'submitEditing');
}

test.each([
  ['Finance', ['risk', 'finance']],
  ['Risk', []],
])('pressing %s changes the value to %j', async (name, expected) => {
  const {onChange} = await renderPicker();

  fireEvent.press(screen.getByRole('checkbox', {name}));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('adds a typed tag without its surrounding spaces', async () => {
  const {onChange} = await renderPicker();

  submitTag(' Hiring ');

  expect(onChange).toHaveBeenCalledWith(['risk', 'Hiring']);
});

test('ignores a typed duplicate in another letter case', async () => {
  const {onChange} = await renderPicker();

  submitTag('RISK');

  expect(onChange).not.toHaveBeenCalled();
});

test('disables unselected tags at maxCount', async () => {
  await renderPicker({maxCount: 1});

  expect(screen.getByRole('checkbox', {name: 'Finance'})).toBeDisabled();
});

test('counts a typed tag towards maxCount', async () => {
  await renderPicker({maxCount: 2});

  fireEvent.changeText(screen.getByLabelText('Add a tag'), 'Hiring');

  expect(screen.getByRole('checkbox', {name: 'Finance'})).toBeDisabled();
});
