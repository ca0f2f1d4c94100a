import { AxiosError } from 'axios';
import { createHttp } from '../http';
import { parseServerAddress } from '../server';

it.each([
    ['football.example', 'https://football.example'],
    [' HTTPS://Football.Example/api/ ', 'https://football.example/api'],
    ['192.168.1.20:4646', 'http://192.168.1.20:4646'],
    ['localhost:5000/', 'http://localhost:5000'],
    ['study.local:4646', 'http://study.local:4646'],
    ['localhost.example', 'https://localhost.example'],
    ['', null],
    ['two words', null],
    ['ftp://football.example', null],
    ['https://me:secret@football.example', null],
    ['https://football.example/shared?f=abc', null],
])('reads the address %j as %j', (typed, address) => expect(parseServerAddress(typed)).toBe(address));

it.each([
    [15_000, 'timeout'],
    [200, 'unreachable'],
])('takes a network error after %i ms, which is all that Android reports, for “%s”', async (waited, kind) => {
    jest.useFakeTimers();
    const http = createHttp('https://football.example');
    http.defaults.adapter = (config) => {
        jest.advanceTimersByTime(waited);
        return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    };
    await expect(http.get('/leagues')).rejects.toMatchObject({ kind });
});
