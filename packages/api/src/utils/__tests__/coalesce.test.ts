import { once, EventEmitter } from 'node:events';
import { coalesce } from '../coalesce';

it('answers those who ask together with one run, and a latecomer with the next', async () => {
    const events = new EventEmitter();
    let runs = 0;
    const ask = coalesce(async () => {
        const run = ++runs;
        events.emit('started');
        if (run === 1) await once(events, 'finish');
        return run;
    });

    const together = [ask(), ask()];
    await once(events, 'started');
    const late = [ask(), ask()];
    events.emit('finish');

    expect(await Promise.all([...together, ...late])).toEqual([1, 1, 2, 2]);
});

it('runs again after a failure', async () => {
    const ask = coalesce(jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('up'));
    await expect(ask()).rejects.toThrow('down');
    await expect(ask()).resolves.toBe('up');
});
