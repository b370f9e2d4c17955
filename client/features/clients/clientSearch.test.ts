import { buildClient } from '@test/builders';

import { createClientFilter } from './clientSearch';

const expectedClient = buildClient({
  name: 'Hélène Lefèvre',
  address: '8 rue des Tanneurs\n44400 Rezé',
  phone: '+33639981234',
  email: 'atelier@example.com',
});
const otherClient = buildClient({ name: 'Paul Renard', phone: '+33639983412' });

test.each([
  'helene',
  'LEFEVRE hélène',
  'Madame Lefèvre',
  'reze',
  '44400',
  'atelier@',
  '06 39 98 12 34',
  '06.39.98.12',
  '+33 6 39 98 12 34',
])('the query "%s" finds only its client', (query) => {
  expect(createClientFilter([expectedClient, otherClient])(query)).toEqual([expectedClient]);
});
