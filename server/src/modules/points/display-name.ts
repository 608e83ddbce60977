const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** The first name and the surname's first grapheme, such as "Camila S.". */
export function formatDisplayName(user: { first_name: string; last_name: string }): string {
  const initial = graphemeSegmenter.segment(user.last_name).containing(0)?.segment ?? '';
  return `${user.first_name} ${initial}.`;
}
