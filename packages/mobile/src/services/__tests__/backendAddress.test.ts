import Constants from 'expo-constants';
import { backendAddress } from '../backendAddress';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

afterEach(() => {
    delete process.env.EXPO_PUBLIC_API_URL;
    delete process.env.EXPO_PUBLIC_API_PORT;
});

it.each([
    ['192.168.1.20:8081', 'http://192.168.1.20:4646'],
    ['laptop.local', 'http://laptop.local:4646'],
    ['[fd00::1]:8081', 'http://[fd00::1]:4646'],
])('finds the backend beside the development server at %s', (hostUri, address) => {
    Constants.expoConfig!.hostUri = hostUri;
    expect(backendAddress()).toBe(address);
});

it('takes the port that the backend was started on', () => {
    Constants.expoConfig!.hostUri = 'laptop.local:8081';
    process.env.EXPO_PUBLIC_API_PORT = '5000';
    expect(backendAddress()).toBe('http://laptop.local:5000');
});

it('prefers the address that the build was given', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://football.example';
    expect(backendAddress()).toBe('https://football.example');
});
