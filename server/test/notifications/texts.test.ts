import { describe, expect, it } from 'vitest';
import { createExcerpt } from '../../src/modules/notifications/notification-messages.js';
import { notificationTypeSchema } from '../../src/modules/notifications/notifications.schemas.js';
import { en } from '../../src/modules/notifications/texts/en.js';
import { es } from '../../src/modules/notifications/texts/es.js';
import { tr } from '../../src/modules/notifications/texts/tr.js';

const VALUES = {
  actorName: '{actorName}',
  petName: '{petName}',
  excerpt: '{excerpt}',
  need: 'health',
};

function listPlaceholders(texts) {
  return texts.map((text) => (text.match(/\{\w+\}/g) ?? []).sort());
}

describe.each(Object.entries({ es, tr }))('the %s notification texts', (_language, texts) => {
  it.each(notificationTypeSchema.options)(
    'translate %s with the placeholders of English',
    (type) => {
      const [translated, english] = [texts[type](VALUES), en[type](VALUES)];

      expect(translated[0]).not.toBe(english[0]);
      expect(listPlaceholders(translated)).toEqual(listPlaceholders(english));
    },
  );
});

describe('createExcerpt', () => {
  it('keeps a text of 140 code points', () => {
    expect(createExcerpt('🐕'.repeat(140))).toBe('🐕'.repeat(140));
  });

  it('shortens a longer text to 140 code points', () => {
    expect(createExcerpt('a'.repeat(141))).toBe(`${'a'.repeat(139)}…`);
  });

  it('does not split an emoji sequence', () => {
    expect(createExcerpt(`${'a'.repeat(138)}🐕‍🦺 and more`)).toBe(`${'a'.repeat(138)}…`);
  });
});
