import { AppText } from './AppText';

/** Body text whose paragraphs are separated by blank lines. The parent's `gap` spaces them. */
export function Paragraphs({ text }) {
  return text.split('\n\n').map((paragraph) => <AppText key={paragraph}>{paragraph}</AppText>);
}
