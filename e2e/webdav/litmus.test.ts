import { HOSTS, runClient, serve } from './host';

/** These expect a lock to refuse a request; `copy` uses the file that such a request deleted. */
const NEED_REAL_LOCKS = ['notowner_modify', 'notowner_lock', 'copy', 'cond_put_corrupt_token'];

describe.each(HOSTS)('litmus on the %s host', (kind) => {
  async function litmus(suite) {
    const { url, user, password } = await serve({ kind });
    const { output } = await runClient('litmus', [url, user, password], { env: { TESTS: suite } });
    const [, run, passed] = /of (\d+) tests run: (\d+) passed/.exec(output);
    const failed = [...output.matchAll(/(\w+)\.* FAIL/g)].map(([, name]) => name);
    return { run: Number(run), passed: Number(passed), failed: [...new Set(failed)] };
  }

  it.each([
    ['basic', 16],
    ['copymove', 13],
    ['props', 30],
    ['http', 4],
  ])('passes all of %s', async (suite, count) => {
    expect(await litmus(suite)).toEqual({ run: count, passed: count, failed: [] });
  });

  it('passes every locks test that needs no real lock', async () => {
    expect(await litmus('locks')).toEqual({ run: 39, passed: 28, failed: NEED_REAL_LOCKS });
  });
});
