import '@/i18n';

import { render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { darkColors } from '@/theme';

import { CrashScreen } from '../CrashScreen';

test('follows the system’s dark scheme outside every provider', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');

  render(<CrashScreen error={new Error('render failed')} retry={jest.fn()} />);

  expect(await screen.findByText('Something went wrong')).toHaveStyle({ color: darkColors.text });
});
