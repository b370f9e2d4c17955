import { buildClient, buildCompany } from '@test/builders';

import { listMissingMentions, type MentionSources } from './missingMentions';

const draft = { workStart: 'Sous 15 jours', workDuration: '3 jours', wasteManagement: 'Déchetterie de Nantes' };
const client = buildClient({ address: '8 rue des Tanneurs, Nantes' });
const company = buildCompany({
  legalForm: 'SARL',
  shareCapital: 500_000,
  rcsCity: 'Nantes',
  phone: '+33639980002',
  email: 'atelier@example.com',
  mediatorName: 'Médiation Exemple',
});
const insurance = { type: 'decennale', insurerName: 'Exemple', policyNumber: '42', coverageArea: 'France' } as const;
const completeSources: MentionSources = { draft, client, company, documents: [insurance] };

test.each<[string, Partial<MentionSources>]>([
  ['clientAddress', { client: { ...client, address: '' } }],
  ['schedule', { draft: { ...draft, workDuration: '' } }],
  ['wasteManagement', { draft: { ...draft, wasteManagement: '' } }],
  ['companyContact', { company: { ...company, phone: null } }],
  ['registration', { company: { ...company, shareCapital: null } }],
  ['insurer', { documents: [{ ...insurance, coverageArea: '' }] }],
  ['mediator', { company: { ...company, mediatorName: '' } }],
])('reports a missing %s', (expectedMention, changes) => {
  expect(listMissingMentions({ ...completeSources, ...changes })).toEqual([expectedMention]);
});

test.each<[string, Partial<MentionSources>]>([
  [
    'a schedule or a mediator for a business client',
    {
      client: { ...client, kind: 'business' },
      draft: { ...draft, workStart: '' },
      company: { ...company, mediatorName: '' },
    },
  ],
  ['a share capital from a sole trader', { company: { ...company, legalForm: 'micro', shareCapital: null } }],
  [
    'waste management for cleaning',
    { company: { ...company, trade: 'cleaning' }, draft: { ...draft, wasteManagement: '' } },
  ],
])('does not require %s', (_description, changes) => {
  expect(listMissingMentions({ ...completeSources, ...changes })).toEqual([]);
});
