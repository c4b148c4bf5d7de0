import MarkdownIt from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';

/**
 * CommonMark does not open emphasis in `は**-고**`; the plugin does. Link reference definitions
 * are disabled because they would silently consume a line such as `[먹꼬]: …`.
 */
export const markdownParser = new MarkdownIt().use(cjkFriendly).disable('reference');
