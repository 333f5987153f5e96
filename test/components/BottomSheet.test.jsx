import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';

import Button from '../../src/components/buttons/Button';
import {showToast} from '../../src/components/feedback/toast';
import ToastHost from '../../src/components/feedback/ToastHost';
import BottomSheet from '../../src/components/sheets/BottomSheet';
import {renderComponent} from './renderComponent';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

function SheetOverApp({isVisible}) {
  return (
    <>
      <ToastHost />
      <BottomSheet isVisible={isVisible} />
    </>
  );
}

async function showToastOverSheet() {
  await renderComponent(<SheetOverApp isVisible />);
  act(() => showToast({message: 'Saved'}));
}

test('a toast shows above an open sheet', async () => {
  await showToastOverSheet();

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
});

test('a toast stays after its sheet closes', async () => {
  await showToastOverSheet();

  await screen.rerenderAsync(<SheetOverApp isVisible={false} />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a sheet closes when another screen opens', async () => {
  const onClose = jest.fn();
  await renderComponent(
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="First">
        {({navigation}) => (
          <BottomSheet isVisible onClose={onClose}>
            <Button label="Open" onPress={() => navigation.navigate('Second')} />
          </BottomSheet>
        )}
      </Stack.Screen>
      <Stack.Screen name="Second">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );

  fireEvent.press(screen.getByText('Open'));

  expect(onClose).toHaveBeenCalled();
});
