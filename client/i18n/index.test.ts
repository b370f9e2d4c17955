import { i18n } from '@/i18n';
import { fr } from '@/i18n/fr';

it('puts a no-break space before a question mark', () => {
  expect(i18n.t('discard.title')).toBe('Abandonner les modifications\u00A0?');
});

it('uses the singular for a count of 0', () => {
  expect(i18n.t('tabs.labelWithBadge', { label: 'Devis', count: 0 })).toBe('Devis, 0 nouveauté');
});

it('interpolates a value without escaping or evaluating it', () => {
  const label = "<b>d'œuvre</b> $t(appName)";

  expect(i18n.t('tabs.labelWithBadge', { label, count: 2 })).toBe(`${label}, 2 nouveautés`);
});

it('has no straight apostrophe in a translation', () => {
  expect(JSON.stringify(fr).match(/[^"]*'[^"]*/g)).toBeNull();
});
