import {screen} from '@testing-library/react-native';

import FontScaleLimit from '../../src/components/text/FontScaleLimit';
import Text from '../../src/components/text/Text';
import {renderComponent} from './renderComponent';

test('body text scales to 200%', async () => {
  await renderComponent(<Text>Agenda</Text>);

  expect(screen.getByText('Agenda')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('FontScaleLimit lowers the maximum scale', async () => {
  await renderComponent(
    <FontScaleLimit maxScale={1.2}>
      <Text>Agenda</Text>
    </FontScaleLimit>,
  );

  expect(screen.getByText('Agenda')).toHaveProp('maxFontSizeMultiplier', 1.2);
});

test('text that adjusts its size to fit has no fixed line height', async () => {
  await renderComponent(<Text adjustsFontSizeToFit>Agenda</Text>);

  expect(screen.getByText('Agenda')).toHaveStyle({lineHeight: null});
});
