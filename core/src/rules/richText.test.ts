import { hasText, sanitizeRichText } from './richText';

test('formatting survives unchanged', () => {
  const html = '<p><b>코어</b> &amp; 呼吸</p><ul><li>1 &lt; 2</li></ul>';
  expect(sanitizeRichText(html)).toBe(html);
});

test('scripts, links, images and attributes are dropped', () => {
  expect(sanitizeRichText('<p onclick="a()"><a href="/b">Hi</a><img src="c"><script>d()</script></p>')).toBe(
    '<p>Hi</p>',
  );
});

test('empty markup is no text', () => {
  expect(['<p>&nbsp;<br></p>', '<p>a</p>'].map(hasText)).toEqual([false, true]);
});
