import { html } from '../html';

test('escapes text', () => {
  expect(html`${`<b>"a" & 'b'</b>`}`.markup).toBe(
    '&lt;b&gt;&quot;a&quot; &amp; &#39;b&#39;&lt;/b&gt;',
  );
});

test('inserts nested fragments without escaping them twice', () => {
  expect(html`${[html`<i>${'&'}</i>`, '&']}`.markup).toBe('<i>&amp;</i>&amp;');
});

test('prints 0 but not false, null or undefined', () => {
  expect(html`${[false, null, undefined, 0]}`.markup).toBe('0');
});
