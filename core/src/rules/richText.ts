import xss from 'xss';

const FORMATTING_TAGS = 'p br b strong i em u s h1 h2 h3 h4 h5 h6 ul ol li blockquote code codeblock'.split(' ');

const keepOnly = (tags: string[], html: string): string =>
  xss(html, {
    whiteList: Object.fromEntries(tags.map((tag) => [tag, []])),
    stripIgnoreTag: true,
    stripIgnoreTagBody: ['script', 'style'],
    css: false,
  });

/** Keeps text and plain formatting. No attribute survives, so neither does a link, an image or a handler. */
export const sanitizeRichText = (html: string): string => keepOnly(FORMATTING_TAGS, html);

export const hasText = (html: string): boolean => keepOnly([], html).replaceAll('&nbsp;', '').trim() !== '';
