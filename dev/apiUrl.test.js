import { getDevApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

test('a phone addresses the computer that serves its bundle', () => {
  expect(getDevApiUrl()).toBe('http://192.0.2.7:8000');
});
