import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SessionContext } from '../../hooks/session/use-session';
import { LoadStateGate } from './LoadStateGate';

test.each([
  ['loading', 'Placeholder'],
  ['damaged', 'This vault needs repair'],
  ['failed', 'Your items could not be loaded'],
])('an index in state %s is not shown as empty', async (loadState, expectedText) => {
  const vault = { getLoadState: () => loadState, subscribe: () => () => undefined };
  render(
    <SessionContext value={{ vault }}>
      <NavigationContext value={{}}>
        <LoadStateGate placeholder={<Text>Placeholder</Text>}>
          <Text>Your vault is empty</Text>
        </LoadStateGate>
      </NavigationContext>
    </SessionContext>,
  );
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Your vault is empty')).toBeNull();
});
