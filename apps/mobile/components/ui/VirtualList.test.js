import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

const renderItem = ({ item }) => <Text>{item}</Text>;
const flushFrame = () => act(() => new Promise(requestAnimationFrame));

function getLayoutHandler(element) {
  return element.props.onLayout ?? getLayoutHandler(element.parent);
}

test('ignores the layout event of a row that was removed', async () => {
  render(<VirtualList data={['Asha', 'Ravi']} renderItem={renderItem} />);
  await flushFrame();
  const handleLayout = getLayoutHandler(screen.getByText('Ravi'));

  screen.rerender(<VirtualList data={['Asha']} renderItem={renderItem} />);
  await flushFrame();

  expect(() => handleLayout({ nativeEvent: { layout: { width: 400, height: 70 } } })).not.toThrow();
});
