import { setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp({ store: 'memory' });

test.each(['/delete-account', '/v1/catalog', '/nowhere'])(
  '%s can run no script and be put in no frame',
  async url => {
    const { headers } = await t.app.inject(url);
    expect(headers['content-security-policy'].split(';')).toEqual(
      expect.arrayContaining(["default-src 'none'", "frame-ancestors 'none'"]),
    );
    expect(headers['content-security-policy']).not.toContain('script-src');
    expect(headers['x-content-type-options']).toBe('nosniff');
  },
);
