import { parseReleaseApiUrl } from '../apiUrl';

test('removes the trailing slash', () => {
  expect(parseReleaseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([undefined, '', 'http://api.example.com', 'https://localhost:8000', 'https://192.168.1.20'])(
  'rejects %p',
  (value) => {
    expect(() => parseReleaseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
