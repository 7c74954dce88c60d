import escapeHtml from 'escape-html';

/** Text that is already valid markup. A plain string is always escaped. */
export interface Markup {
  html: string;
}

type Attributes = Record<string, string | number | undefined>;
type Child = Markup | string | null;

export function createMarkup(
  tagName: string,
  attributes: Attributes,
  children: Child | readonly Child[] = null,
): Markup {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => (value === undefined ? '' : ` ${name}="${escapeHtml(String(value))}"`))
    .join('');
  const content = [children]
    .flat()
    .map(child => (typeof child === 'string' ? escapeHtml(child) : child?.html))
    .join('');
  return { html: `<${tagName}${attributeText}>${content}</${tagName}>` };
}
