import MarkdownIt from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';

/** No typographer, which would turn O(c) into O©, and bold that works next to Japanese punctuation. */
export const parser = new MarkdownIt({ typographer: false }).use(cjkFriendly);

export interface Section {
  title: string;
  body: string;
}

/** Cuts an explanation at its second-level headings. */
export function sectionsOf(markdown: string): Section[] {
  return markdown
    .split(/^## /m)
    .slice(1)
    .map((section) => {
      const [title, ...body] = section.split('\n');
      return { title: title.trim(), body: body.join('\n') };
    });
}
