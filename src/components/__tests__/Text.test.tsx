import { render, screen } from '@testing-library/react-native';

import { Text } from '../Text';

test.each([
  ['Alexandria Featherstone-Clarke', 2],
  ['Alexandria Featherstonehaugh', 1.4],
  ['We sent a code to robin@example.com.', 1.4],
])('"%s" grows to at most %d times its size', (content, expectedScale) => {
  render(<Text>{content}</Text>);

  expect(screen.getByText(content)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
