import { html } from '@/utils/html';

it('escapes text', () => {
  expect(html`<p>${`<a href="x">&'`}</p>`.markup).toBe(
    '<p>&#60;a href=&#34;x&#34;&#62;&#38;&#39;</p>',
  );
});

it('escapes nested markup only once', () => {
  expect(html`<p>${[html`<b>${'&'}</b>`]}</p>`.markup).toBe(
    '<p><b>&#38;</b></p>',
  );
});
