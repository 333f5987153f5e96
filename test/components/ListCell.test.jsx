import {FlashList} from '@shopify/flash-list';
import {renderAsync, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import ListCell from '../../src/components/lists/ListCell';

const LAYOUT_EVENT = {nativeEvent: {layout: {x: 0, y: 0, width: 400, height: 100}}};

function createList(data) {
  return (
    <FlashList
      data={data}
      CellRendererComponent={ListCell}
      renderItem={({item}) => <Text>{item}</Text>}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a layout event of a removed row is ignored', async () => {
  await renderAsync(createList(['First', 'Second']));
  const handleLayout = findLayoutHandler(screen.getByText('Second'));

  await screen.rerenderAsync(createList(['First']));

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
